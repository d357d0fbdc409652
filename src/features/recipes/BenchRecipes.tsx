import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/Card';
import { suggestedRecipes } from './describe';
import { RecipeRow } from './RecipeRow';
import { useRecipes } from './use-recipes';

const SHOWN = 3;

/** The first recipes, on the empty Bench. Until the user has any, the suggested ones run from here. */
export function BenchRecipes() {
  const { t } = useTranslation();
  const { all } = useRecipes();
  const hasOwn = all.length > 0;
  return (
    <Section label={t(hasOwn ? 'recipes.yours' : 'recipes.suggested')}>
      <Card>
        {(hasOwn ? all : suggestedRecipes(t)).slice(0, SHOWN).map((recipe, place) => (
          <RecipeRow key={place} recipe={recipe} />
        ))}
      </Card>
    </Section>
  );
}
