import type { Domain } from '../../core/formats/catalogue';
import type { RecipeFields } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { useWaysToPick } from '../files/use-pick';
import { useRunRecipe } from './use-run-recipe';

const IN_PHOTOS: Domain[] = ['image', 'video'];

/** The ways to pick files, each of which then runs the recipe. `photos` is there where Photos can hold such files. */
export function usePickForRecipe() {
  const run = useRunRecipe(useApp().bench);
  const openTab = useOpenTab();
  const waysToPick = useWaysToPick();

  return (recipe: RecipeFields) => {
    const { files, photos, either } = waysToPick((picked) => {
      openTab('Bench');
      return run(recipe, picked);
    });
    return IN_PHOTOS.includes(recipe.domain)
      ? { files, photos, ask: () => either(recipe.name) }
      : { files, ask: files.onPress };
  };
}
