import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecipeFields } from '../../core/recipes/recipe';
import { joinFacts } from '../../locales/formats';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { FolderOpenIcon, PlayIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { iconOf } from '../files/domain-icons';
import { describeRecipe } from './describe';
import { usePickForRecipe } from './use-pick-for-recipe';

/** A tap runs the recipe on what is picked. Where that is in Photos, a button or the menu picks files. */
export function RecipeRow({ recipe, menu }: { recipe: RecipeFields; menu?: ReactNode }) {
  const { t } = useTranslation();
  const { files, photos } = usePickForRecipe()(recipe);
  const fromFiles = photos && (
    <IconButton
      icon={FolderOpenIcon}
      label={joinFacts([t('recipes.runOnFiles'), recipe.name])}
      onPress={files.onPress}
    />
  );
  return (
    <RecipeLine
      recipe={recipe}
      hint={t('recipes.runHint')}
      actions={menu ?? fromFiles}
      onPress={(photos ?? files).onPress}
    />
  );
}

interface LineProps {
  recipe: RecipeFields;
  hint: string;
  actions?: ReactNode;
  onPress: () => void;
}

export function RecipeLine({ recipe, hint, actions, onPress }: LineProps) {
  const { t } = useTranslation();
  return (
    <Row
      icon={iconOf(recipe.domain)}
      title={recipe.name}
      subtitle={describeRecipe(t, recipe)}
      trailing={<Icon glyph={PlayIcon} color="accent" />}
      actions={actions}
      accessibilityHint={hint}
      onPress={onPress}
    />
  );
}
