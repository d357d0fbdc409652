import * as v from 'valibot';
import type { Preset } from '../bench/draft';
import { catalogue, type Domain, DOMAINS, optionsFor, targetOf } from '../formats/catalogue';
import { OptionsSchema } from '../formats/options';

export const LONGEST_NAME = 40;

type NameFlaw = 'missing' | 'tooLong';

const NameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim()),
  v.nonEmpty('missing' satisfies NameFlaw),
  v.check((name) => Array.from(name).length <= LONGEST_NAME, 'tooLong' satisfies NameFlaw),
);

/** The rules for a recipe, on its way into the database and out of it. Options that its target ignores are dropped. */
export const RecipeSchema = v.pipe(
  v.object({ name: NameSchema, domain: v.picklist(DOMAINS), target: v.string(), options: OptionsSchema }),
  v.check(({ domain, target }) => Object.keys(catalogue[domain].targets).includes(target)),
  v.transform((recipe) => ({
    ...recipe,
    options: optionsFor(targetOf(recipe.domain, recipe.target), recipe.options),
  })),
);

export type RecipeFields = v.InferOutput<typeof RecipeSchema>;

export interface Recipe extends RecipeFields {
  id: string;
  createdAt: string;
}

export const flawInName = (name: string) =>
  v.safeParse(NameSchema, name).issues?.[0].message as NameFlaw | undefined;

/** A job's settings, without those that were drawn on one picture or set for one document's pages. */
export function reusable({ domain, target, options }: Preset): Preset {
  const ofOneFile = { crop: undefined, cropFraction: undefined, pageTurns: undefined };
  return { domain, target, options: optionsFor(targetOf(domain, target), { ...options, ...ofOneFile }) };
}

export function blankFor(domain: Domain): Preset {
  const [target = ''] = Object.keys(catalogue[domain].targets);
  return { domain, target, options: {} };
}
