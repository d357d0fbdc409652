import { useTranslation } from 'react-i18next';
import { BLANK, TOOLS } from '../../../core/tools/input';
import { useRoutes } from '../../../shell/routes';
import { Card, Section } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ChevronRightIcon } from '../../../ui/icons';
import { Row } from '../../../ui/Row';
import { TOOL_ICONS } from './tool';

export function ToolList() {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <Section label={t('typedTools.section')}>
      <Card>
        {TOOLS.map((tool) => (
          <Row
            key={tool}
            icon={TOOL_ICONS[tool]}
            title={t(`typedTools.${tool}.title`)}
            subtitle={t(`typedTools.${tool}.summary`)}
            trailing={<Icon glyph={ChevronRightIcon} />}
            onPress={() => routes.navigate('Tool', { input: BLANK[tool] })}
          />
        ))}
      </Card>
    </Section>
  );
}
