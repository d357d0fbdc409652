import { type Link, writeLink } from '../links/link';
import type { Recipe } from '../recipes/recipe';

/** Launchers show four shortcuts, and two are the app's own. */
const RECIPE_SHORTCUTS = 2;

export interface Shortcut {
  id: string;
  title: string;
  link: string;
}

export interface RecipeShortcut extends Shortcut {
  detail: string;
}

/** All that the system shows of the app, in finished words. native/ios/_shared/HomeContent.swift reads the same shape. */
export interface HomeContent {
  /** It has either rows or a message. `link` is for a tap on anything but a row. */
  widget: { title: string; rightToLeft: boolean; link: string; rows: RecipeShortcut[]; message?: string };
  /** Android's launcher shortcuts. */
  shortcuts: Shortcut[];
  /** What iOS's "Run a recipe" offers. */
  recipes: RecipeShortcut[];
}

interface Setting {
  recipes: Recipe[];
  pro: boolean;
  scheme: string;
  rightToLeft: boolean;
  words: Record<'title' | 'locked' | 'empty' | 'bench' | 'units', string>;
  describe: (recipe: Recipe) => string;
}

export function homeContent({ recipes, pro, scheme, rightToLeft, words, describe }: Setting): HomeContent {
  const linkTo = (link: Link) => writeLink(link, scheme);
  const rows = recipes.map((recipe) => ({
    id: recipe.id,
    title: recipe.name,
    detail: describe(recipe),
    link: linkTo({ to: 'recipe', id: recipe.id }),
  }));
  const own = (['bench', 'units'] as const).map((to) => ({ id: to, title: words[to], link: linkTo({ to }) }));
  const state = pro
    ? { link: linkTo({ to: 'recipes' }), rows, message: rows.length === 0 ? words.empty : undefined }
    : { link: linkTo({ to: 'pro' }), rows: [], message: words.locked };

  return {
    widget: { title: words.title, rightToLeft, ...state },
    shortcuts: [...own, ...rows.slice(0, RECIPE_SHORTCUTS)],
    recipes: rows,
  };
}
