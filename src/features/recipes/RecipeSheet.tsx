import { useTranslation } from 'react-i18next';
import type { Preset } from '../../core/bench/draft';
import { DOMAINS } from '../../core/formats/catalogue';
import { blankFor } from '../../core/recipes/recipe';
import type { RouteProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Form, useForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { OptionsCard } from '../bench/options/OptionsCard';
import { TargetGrid } from '../bench/TargetGrid';
import { LimitLines } from '../paywall/LimitLines';
import { useRecipeForm } from './use-recipe-form';

const NO_FILES = { inputs: [], guessed: false };

export function RecipeSheet({ route, navigation }: RouteProps<'Recipe'>) {
  const { t } = useTranslation();
  const { mode, start } = route.params;
  const recipe = useRecipeForm(start);
  const { report, error } = useForm();
  const renaming = mode === 'rename';

  const footer = (
    <>
      {renaming ? null : error ? (
        <Text variant="caption" color="danger" centered>
          {t('recipes.editor.correct', { label: error.label })}
        </Text>
      ) : (
        <LimitLines groups={[{ ...recipe.preset, ...NO_FILES }]} />
      )}
      <Button
        label={t('recipes.editor.save')}
        disabled={error !== undefined}
        busy={recipe.saving}
        onPress={recipe.save}
      />
    </>
  );

  return (
    <Sheet title={t(`recipes.editor.${mode}`)} tall={!renaming} footer={footer} onClose={navigation.goBack}>
      <Form value={report}>
        <TextField
          label={t('recipes.editor.name')}
          value={recipe.name}
          error={recipe.nameError}
          onChangeText={recipe.setName}
          onSubmitEditing={renaming && !error ? recipe.save : undefined}
          autoFocus={renaming}
          autoCapitalize="sentences"
          enterKeyHint="done"
          selectTextOnFocus
        />
        {!renaming && <Conversion preset={recipe.preset} onChange={recipe.setPreset} />}
      </Form>
    </Sheet>
  );
}

interface ConversionProps {
  preset: Preset;
  onChange: (change: (current: Preset) => Preset) => void;
}

/** The Bench's own controls, without files. */
function Conversion({ preset: { domain, target, options }, onChange }: ConversionProps) {
  const { t } = useTranslation();
  const order = { domain, target, inputs: NO_FILES.inputs };
  return (
    <>
      <Section label={t('recipes.editor.kind')}>
        <Chips
          layout="scroll"
          label={t('recipes.editor.kind')}
          choices={DOMAINS.map((value) => ({ value, label: t(`domains.${value}.name`) }))}
          value={domain}
          onChange={(chosen) => chosen !== domain && onChange(() => blankFor(chosen))}
        />
      </Section>
      <TargetGrid {...order} onChange={(chosen) => onChange((current) => ({ ...current, target: chosen }))} />
      <OptionsCard
        key={domain}
        {...order}
        options={options}
        onChange={(change) =>
          onChange((current) => ({ ...current, options: { ...current.options, ...change } }))
        }
      />
    </>
  );
}
