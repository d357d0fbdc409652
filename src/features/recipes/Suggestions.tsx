import { useTranslation } from 'react-i18next';
import { useRoutes } from '../../shell/routes';
import { Card, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { BookmarkIcon, PlusIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { iconOf } from '../files/domain-icons';
import { describeRecipe, suggestedRecipes } from './describe';

/** The empty tab. A suggestion opens in the editor, since each form and chat has a size limit of its own. */
export function Suggestions() {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <>
      <EmptyState icon={BookmarkIcon} title={t('recipes.empty')} message={t('recipes.emptyAdvice')} />
      <Section label={t('recipes.suggested')}>
        <Card>
          {suggestedRecipes(t).map((start) => (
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
    </>
  );
}
