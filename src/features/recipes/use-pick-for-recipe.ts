import { useRef } from 'react';
import type { RecipeFields } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { usePick } from '../bench/use-pick';
import { useRunRecipe } from './use-run-recipe';

const IN_PHOTOS: string[] = ['image', 'video'];

/** Picks files, and runs the recipe on them. */
export function usePickForRecipe(): (recipe: RecipeFields) => void {
  const run = useRunRecipe(useApp().bench);
  const openTab = useOpenTab();
  const chosen = useRef<RecipeFields>(null);
  const pick = usePick((files) => {
    openTab('Bench');
    return chosen.current && run(chosen.current, files);
  });
  return (recipe) => {
    chosen.current = recipe;
    if (IN_PHOTOS.includes(recipe.domain)) pick.either(recipe.name);
    else pick.files.onPress();
  };
}
