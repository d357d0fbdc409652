import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preset } from '../../core/bench/draft';
import { flawInName, LONGEST_NAME } from '../../core/recipes/recipe';
import { useApp } from '../../shell/app-context';
import { type Routes, useRoutes } from '../../shell/routes';
import { useOverlays } from '../../ui/Overlays';
import { useExplainRefusal } from '../paywall/use-explain-refusal';
import { defaultName } from './describe';

/** A recipe being edited. It asks before changes are lost, however its sheet is closed. */
export function useRecipeForm(start: Routes['Recipe']['start']) {
  const { t } = useTranslation();
  const { recipes } = useApp();
  const routes = useRoutes();
  const { attempt, dialog, toast } = useOverlays();
  const explainRefusal = useExplainRefusal();
  const [preset, setPreset] = useState<Preset>(start);
  // Until one is typed, the name follows the conversion.
  const [typedName, setName] = useState(start.name);
  const saved = useRef(false);

  const fields = { ...preset, name: typedName ?? defaultName(t, preset) };
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => (start.id ? recipes.update(start.id, fields) : recipes.add(fields)),
  });

  usePreventRemove(preset !== start || typedName !== start.name, ({ data }) => {
    const leave = () => routes.dispatch(data.action);
    if (saved.current) return leave();
    dialog({
      title: t('recipes.editor.discardQuestion'),
      actions: [{ label: t('recipes.editor.discard'), variant: 'danger', onPress: leave }],
      closeLabel: t('recipes.editor.keepEditing'),
    });
  });

  async function save() {
    const refusal = await mutateAsync();
    if (refusal) return explainRefusal(refusal);
    saved.current = true;
    toast(t('recipes.editor.saved'));
    routes.goBack();
  }

  const flaw = flawInName(fields.name);
  return {
    preset,
    setPreset,
    name: fields.name,
    setName,
    nameError: flaw && t(`recipes.editor.${flaw}`, { limit: LONGEST_NAME }),
    save: () => attempt(save),
    saving: isPending,
  };
}
