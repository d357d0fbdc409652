import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChevronDownIcon, ChevronUpIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { iconOf } from '../files/domain-icons';
import { describeRecipe } from './describe';

export function RecipeOrder({ listed }: { listed: Recipe[] }) {
  const { t } = useTranslation();
  const { recipes } = useApp();
  const { attempt } = useOverlays();

  const steps = ({ id, name }: Recipe, place: number) =>
    ([-1, 1] as const).map((step) => (
      <IconButton
        key={step}
        icon={step < 0 ? ChevronUpIcon : ChevronDownIcon}
        color="accent"
        label={t(step < 0 ? 'recipes.moveUp' : 'recipes.moveDown', { name })}
        disabled={!listed[place + step]}
        onPress={() => attempt(() => recipes.move(id, step))}
      />
    ));

  return (
    <Card>
      {listed.map((recipe, place) => (
        <Row
          key={recipe.id}
          icon={iconOf(recipe.domain)}
          title={recipe.name}
          subtitle={describeRecipe(t, recipe)}
          actions={steps(recipe, place)}
        />
      ))}
    </Card>
  );
}
