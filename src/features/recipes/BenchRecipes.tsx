import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/Card';
import { RecipeRow } from './RecipeRow';
import { useRecipes } from './use-recipes';

const SHOWN = 3;

/** The first recipes, on the empty Bench. */
export function BenchRecipes() {
  const { t } = useTranslation();
  const { all } = useRecipes();
  if (all.length === 0) return null;
  return (
    <Section label={t('recipes.yours')}>
      <Card>
        {all.slice(0, SHOWN).map((recipe) => (
          <RecipeRow key={recipe.id} recipe={recipe} />
        ))}
      </Card>
    </Section>
  );
}
