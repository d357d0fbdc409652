import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { Icon } from '../../ui/Icon';
import { PlayIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { usePick } from '../bench/use-pick';
import { iconOf } from '../files/domain-icons';
import { describeRecipe } from './describe';
import { useRunRecipe } from './use-run-recipe';

const IN_PHOTOS: string[] = ['image', 'video'];

/** A tap picks files and runs the recipe on them. */
export function RecipeRow({ recipe, actions }: { recipe: Recipe; actions?: ReactNode }) {
  const { t } = useTranslation();
  const run = useRunRecipe(useApp().bench);
  const openTab = useOpenTab();
  const pick = usePick((files) => {
    openTab('Bench');
    return run(recipe, files);
  });
  return (
    <Row
      icon={iconOf(recipe.domain)}
      title={recipe.name}
      subtitle={describeRecipe(t, recipe)}
      trailing={<Icon glyph={PlayIcon} color="accent" />}
      actions={actions}
      accessibilityHint={t('recipes.runHint')}
      onPress={IN_PHOTOS.includes(recipe.domain) ? () => pick.either(recipe.name) : pick.files.onPress}
    />
  );
}
