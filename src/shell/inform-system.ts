import '../locales/plural-rules';
import { getLocales } from 'expo-localization';
import type { i18n } from 'i18next';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { App } from '../core/app';
import { keepJobsRunning } from '../core/background/keep-running';
import { writeLink } from '../core/links/link';
import { type HomeContent, homeContent } from '../core/widget/home-content';
import { describeJobs } from '../features/job-progress/describe';
import { describeRecipe } from '../features/recipes/describe';
import { localeFor } from '../locales/choice';
import { openI18n } from '../locales/i18n';

const isRightToLeft = (language: i18n) => language.dir(language.language) === 'rtl';

export async function widgetBeforeFirstLaunch(scheme: string): Promise<HomeContent['widget']> {
  const language = await openI18n(localeFor(null, getLocales()));
  return {
    title: language.t('system.widgetName'),
    message: language.t('system.widgetUnopened'),
    rightToLeft: isRightToLeft(language),
    link: writeLink({ to: 'recipes' }, scheme),
    rows: [],
  };
}

function contentOf({ recipes, entitlement }: App, language: i18n, scheme: string) {
  const { t } = language;
  return homeContent({
    recipes: recipes.state.getState(),
    pro: entitlement.state.getState().pro,
    scheme,
    rightToLeft: isRightToLeft(language),
    describe: (recipe) => describeRecipe(t, recipe),
    words: {
      title: t('system.widgetName'),
      locked: t('widget.locked'),
      empty: t('widget.empty'),
      bench: t('system.openBench'),
      units: t('system.convertUnits'),
    },
  });
}

/** Keeps the widget, the shortcuts and a running job's notice up to date. It is outside React, as they outlive a root. */
export async function informSystem(app: App): Promise<void> {
  const { homeScreen, links, background, now } = app.device;
  const locale = () => localeFor(app.settings.state.getState().language, getLocales());
  const inTurn = pLimit(1);
  let language = await openI18n(locale());
  let shown = '';

  async function show() {
    if (locale() !== language.language) language = await openI18n(locale());
    if (!homeScreen || !links) return;
    const content = contentOf(app, language, links.scheme);
    if (JSON.stringify(content) === shown) return;
    await homeScreen.show(content);
    shown = JSON.stringify(content);
  }

  // What the system refuses is tried again at the next change, or return to the app.
  const refresh = () => void inTurn(show).catch(() => undefined);
  for (const { state } of [app.recipes, app.entitlement, app.settings]) state.subscribe(refresh);
  AppState.addEventListener('change', refresh);
  refresh();

  if (!background) return;
  keepJobsRunning(app.runner, background, (jobs) => {
    const { title, summary } = describeJobs(language.t, jobs, now());
    return { title, detail: summary };
  });
}
