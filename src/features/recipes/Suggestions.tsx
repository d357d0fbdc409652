import { useTranslation } from 'react-i18next';
import { useRoutes } from '../../shell/routes';
import { Card, Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PlusIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { iconOf } from '../files/domain-icons';
import { describeRecipe, suggestedRecipes } from './describe';
import { useRecipes } from './use-recipes';

/** Those that the user has nothing like. One opens in the editor, since each form and chat has a size limit of its own. */
export function Suggestions() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { all, full } = useRecipes();
  const lacking = suggestedRecipes(t).filter(
    ({ domain, target }) => !all.some((own) => own.domain === domain && own.target === target),
  );
  if (full || lacking.length === 0) return null;
  return (
    <Section label={t('recipes.suggested')}>
      <Card>
        {lacking.map((start) => (
          <Row
            key={start.name}
            icon={iconOf(start.domain)}
            title={start.name}
            subtitle={describeRecipe(t, start)}
            trailing={<Icon glyph={PlusIcon} color="accent" />}
            accessibilityHint={t('recipes.addSuggestion')}
            onPress={() => routes.navigate('Recipe', { mode: 'new', start })}
          />
        ))}
      </Card>
    </Section>
  );
}
