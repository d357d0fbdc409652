import { useStore } from 'zustand';
import { recipeRefusal } from '../../core/plan/free-limits';
import { useApp } from '../../shell/app-context';
import { useIsPro } from '../paywall/use-standing';

/** The recipes, divided by the free limit. `full` is why no other can be added. */
export function useRecipes() {
  const all = useStore(useApp().recipes.state);
  const isPro = useIsPro();
  const editable = all.filter((_, place) => !recipeRefusal(place, isPro));
  return { all, editable, readOnly: all.slice(editable.length), full: recipeRefusal(all.length, isPro) };
}
