import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import type { DialogAction } from '../../ui/Dialog';
import { EllipsisVerticalIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { describeRecipe } from './describe';
import { usePickForRecipe } from './use-pick-for-recipe';

export function RecipeMenu({ recipe, readOnly }: { recipe: Recipe; readOnly?: boolean }) {
  const { t } = useTranslation();
  const { recipes } = useApp();
  const routes = useRoutes();
  const { attempt, dialog } = useOverlays();
  const { files, photos } = usePickForRecipe()(recipe);
  const { id, name } = recipe;

  const askToDelete = () =>
    dialog({
      title: t('recipes.deleteQuestion', { name }),
      message: t('recipes.deleteConsequence'),
      actions: [
        {
          label: t('recipes.deleteConfirm'),
          variant: 'danger',
          onPress: () => attempt(() => recipes.remove(id)),
        },
      ],
    });

  const changes = (['rename', 'edit'] as const).map((mode): DialogAction => ({
    label: t(`recipes.${mode}`),
    variant: 'soft',
    onPress: () => routes.navigate('Recipe', { mode, start: recipe }),
  }));
  const fromFiles: DialogAction = { label: t('recipes.runOnFiles'), variant: 'soft', onPress: files.onPress };
  const goPro = { label: t('limits.goPro'), onPress: () => routes.navigate('Paywall') };
  const actions: DialogAction[] = [
    ...(photos ? [fromFiles] : []),
    ...(readOnly ? [goPro] : changes),
    { label: t('recipes.delete'), variant: 'danger', onPress: askToDelete },
  ];

  return (
    <IconButton
      icon={EllipsisVerticalIcon}
      label={t('recipes.more', { name })}
      onPress={() => dialog({ title: name, message: describeRecipe(t, recipe), actions })}
    />
  );
}
