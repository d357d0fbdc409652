import { useTranslation } from 'react-i18next';
import type { Group } from '../../core/bench/draft';
import type { Recipe } from '../../core/recipes/recipe';
import { recipesFor } from '../../core/share/compact-app';
import { Card, Section } from '../../ui/Card';
import { RecipeLine } from '../recipes/RecipeRow';
import { useRecipes } from '../recipes/use-recipes';

export function ShareRecipes({ groups, onRun }: { groups: Group[]; onRun: (recipe: Recipe) => void }) {
  const { t } = useTranslation();
  const recipes = recipesFor(useRecipes().all, groups);
  if (recipes.length === 0) return null;
  return (
    <Section label={t('recipes.yours')}>
      <Card>
        {recipes.map((recipe) => (
          <RecipeLine
            key={recipe.id}
            recipe={recipe}
            hint={t('share.recipeHint')}
            onPress={() => onRun(recipe)}
          />
        ))}
      </Card>
    </Section>
  );
}
