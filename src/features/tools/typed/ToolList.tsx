import { useTranslation } from 'react-i18next';
import { BLANK, TOOLS } from '../../../core/tools/input';
import { useRoutes } from '../../../shell/routes';
import { Card, Section } from '../../../ui/Card';
import { LinkRow } from '../../../ui/LinkRow';
import { TOOL_ICONS } from './tool';

export function ToolList() {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <Section label={t('typedTools.section')}>
      <Card>
        {TOOLS.map((tool) => (
          <LinkRow
            key={tool}
            icon={TOOL_ICONS[tool]}
            title={t(`typedTools.${tool}.title`)}
            subtitle={t(`typedTools.${tool}.summary`)}

            onPress={() => routes.navigate('Tool', { input: BLANK[tool] })}
          />
        ))}
      </Card>
    </Section>
  );
}
