import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecipeFields } from '../../core/recipes/recipe';
import { Icon } from '../../ui/Icon';
import { PlayIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { iconOf } from '../files/domain-icons';
import { describeRecipe } from './describe';
import { usePickForRecipe } from './use-pick-for-recipe';

interface Props {
  recipe: RecipeFields;
  actions?: ReactNode;
}

/** A tap picks files and runs the recipe on them. */
export function RecipeRow(props: Props) {
  const { t } = useTranslation();
  const pickFor = usePickForRecipe();
  return <RecipeLine {...props} hint={t('recipes.runHint')} onPress={() => pickFor(props.recipe)} />;
}

export function RecipeLine({
  recipe,
  actions,
  hint,
  onPress,
}: Props & { hint: string; onPress: () => void }) {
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
