import { useTranslation } from 'react-i18next';
import type { Bench } from '../../core/bench/bench';
import type { LocalFile } from '../../core/device/files';
import { loadRecipe } from '../../core/recipes/load';
import type { RecipeFields } from '../../core/recipes/recipe';
import { useOverlays } from '../../ui/Overlays';
import { useConvert } from '../bench/use-convert';

/** Runs a recipe on files. Whatever stands in the way is explained, and the files then wait on the Bench. */
export function useRunRecipe(bench: Bench) {
  const { t } = useTranslation();
  const { dialog } = useOverlays();
  const { convert } = useConvert(bench);
  return async (recipe: RecipeFields, files: LocalFile[]) => {
    const loaded = await loadRecipe(bench, recipe, files);
    if (loaded === 'ready') convert();
    if (loaded === 'other-kind') {
      const values = { name: recipe.name, kind: t(`domains.${recipe.domain}.name`) };
      dialog({ title: t('recipes.otherKind'), message: t('recipes.otherKindAdvice', values) });
    }
  };
}
