import type { Dialect } from '../units/reading/dialect';
import { type PastedProse, prose } from './prose';
import { type PastedTool, toolInput } from './tools';
import { bareNumber, type PastedAmount, unitPhrase } from './units';

/** What pasted text turned out to be. The Paste tile opens each kind. */
export type Pasted = PastedAmount | PastedTool | PastedProse;

/** Gives `null` for text that is not its kind. */
type Recogniser = (text: string, dialect: Dialect) => Pasted | null;

/** The first to answer wins, so the surest signs come first. A bare number fits many kinds, and stays last. */
const RECOGNISERS: Recogniser[] = [toolInput, unitPhrase, prose, bareNumber];

export function recognise(text: string, dialect: Dialect): Pasted | null {
  for (const recogniser of RECOGNISERS) {
    const pasted = recogniser(text, dialect);
    if (pasted) return pasted;
  }
  return null;
}
