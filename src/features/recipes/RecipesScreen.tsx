import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE } from '../../core/plan/free-limits';
import { blankFor, type Recipe } from '../../core/recipes/recipe';
import { useRoutes } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { BookmarkIcon, PlusIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Pane, Panes } from '../../ui/Panes';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsPro } from '../paywall/use-standing';
import { RecipeMenu } from './RecipeMenu';
import { RecipeOrder } from './RecipeOrder';
import { RecipeRow } from './RecipeRow';
import { Suggestions } from './Suggestions';
import { useRecipes } from './use-recipes';

export function RecipesScreen() {
  const { t } = useTranslation();
  const { all, editable, readOnly } = useRecipes();
  const [reordering, setReordering] = useState(false);
  const List = reordering ? RecipeOrder : RecipeList;
  const reorder = editable.length > 1 && (
    <Button
      variant="plain"
      label={t(reordering ? 'common.done' : 'recipes.reorder')}
      onPress={() => setReordering(!reordering)}
    />
  );
  return (
    <Screen paned title={t('recipes.title')} action={reorder} footer={<AddFooter />}>
      <Panes>
        <Pane>
          {all.length === 0 ? (
            <EmptyState icon={BookmarkIcon} title={t('recipes.empty')} message={t('recipes.emptyAdvice')} />
          ) : (
            <List listed={editable} />
          )}
        </Pane>
        <Pane>
          {!reordering && <Suggestions />}
          {readOnly.length > 0 && (
            <Section label={t('recipes.readOnly')}>
              <Notice message={t('recipes.beyondFree', { limit: FREE.recipes })} />
              <RecipeList listed={readOnly} readOnly />
            </Section>
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

function RecipeList({ listed, readOnly }: { listed: Recipe[]; readOnly?: boolean }) {
  return (
    <Card>
      {listed.map((recipe) => (
        <RecipeRow
          key={recipe.id}
          recipe={recipe}
          menu={<RecipeMenu recipe={recipe} readOnly={readOnly} />}
        />
      ))}
    </Card>
  );
}

function AddFooter() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { editable, full } = useRecipes();
  const isPro = useIsPro();
  return (
    <>
      {!isPro && (
        <Stack row wrap style={styles.limit}>
          <Text variant="caption" color="muted">
            {t('recipes.used', { used: editable.length, limit: FREE.recipes })}
          </Text>
          {full && (
            <Button
              variant="plain"
              label={t('recipes.unlimited')}
              onPress={() => routes.navigate('Paywall')}
            />
          )}
        </Stack>
      )}
      <Button
        icon={PlusIcon}
        label={t('recipes.add')}
        disabled={full !== null}
        onPress={() => routes.navigate('Recipe', { mode: 'new', start: blankFor('image') })}
      />
    </>
  );
}

const styles = StyleSheet.create({ limit: { justifyContent: 'center' } });
