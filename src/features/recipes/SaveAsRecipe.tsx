import { useTranslation } from 'react-i18next';
import { reusable } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { BarButton } from '../../ui/ActionBar';
import { BookmarkPlusIcon } from '../../ui/icons';
import { useExplainRefusal } from '../paywall/use-explain-refusal';
import { useRecipes } from './use-recipes';

/** Opens the editor with the settings that made a finished item. */
export function SaveAsRecipe({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { runner } = useApp();
  const routes = useRoutes();
  const { full } = useRecipes();
  const explainRefusal = useExplainRefusal();

  function open() {
    const job = runner.jobs.getState().find(({ items }) => items.some(({ id }) => id === itemId));
    if (full) explainRefusal(full);
    else if (job) routes.navigate('Recipe', { mode: 'new', start: reusable(job) });
  }

  // The share extension has no editor, since it only reads the app's recipes.
  if (!routes.getState().routeNames.includes('Recipe')) return null;
  return <BarButton icon={BookmarkPlusIcon} label={t('recipes.saveAs')} onPress={open} />;
}
