import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { type Link, readLink } from '../../core/links/link';
import { readPhrase } from '../../core/units/reading/phrase';
import { useApp } from '../../shell/app-context';
import { useOpenTab, useRoutes } from '../../shell/routes';
import { useOverlays } from '../../ui/Overlays';
import { usePickForRecipe } from '../recipes/use-pick-for-recipe';
import { useRunRecipe } from '../recipes/use-run-recipe';
import { useDialect } from '../units/use-dialect';

function useOpenLink(): (link: Link | null) => Promise<void> {
  const { t } = useTranslation();
  const { bench, units, recipes, exchange } = useApp();
  const { dialog } = useOverlays();
  const routes = useRoutes();
  const openTab = useOpenTab();
  const dialect = useDialect();
  const run = useRunRecipe(bench);
  const pickFor = usePickForRecipe();

  const explain = (cause: 'invalid' | 'unknownPhrase' | 'recipeGone' | 'filesGone', phrase = '') =>
    dialog({ title: t(`links.${cause}`), message: t(`links.${cause}Advice`, { phrase }) });

  function openBench(withUnits: boolean) {
    units.show(withUnits);
    openTab('Bench');
  }

  function convertUnits(phrase = '') {
    openBench(true);
    if (!phrase.trim()) return;
    const { value: entry } = readPhrase(phrase, dialect);
    if (entry) units.enter(entry, dialect);
    else explain('unknownPhrase', phrase);
  }

  async function runRecipe(id: string, delivery: string | undefined) {
    const recipe = recipes.state.getState().find((each) => each.id === id);
    openTab(recipe && delivery ? 'Bench' : 'Recipes');
    if (!recipe) return explain('recipeGone');
    if (!delivery) return pickFor(recipe).ask();
    const files = (await exchange?.claimFiles(delivery)) ?? [];
    return files.length > 0 ? run(recipe, files) : explain('filesGone');
  }

  return async (link) => {
    if (!link) return explain('invalid');
    switch (link.to) {
      case 'bench':
        return openBench(false);
      case 'recipes':
        return openTab('Recipes');
      case 'pro':
        return routes.navigate('Paywall');
      case 'units':
        return convertUnits(link.phrase);
      case 'recipe':
        return runRecipe(link.id, link.files);
    }
  };
}

/** Opens each link that reaches the app. */
export function useFollowLinks(): void {
  const { links } = useApp().device;
  const { attempt } = useOverlays();
  const open = useOpenLink();
  const follow = useEffectEvent((link: Link | null) => attempt(() => open(link)));
  useEffect(() => links?.subscribe((url) => follow(readLink(url, links.scheme))), [links]);
}
