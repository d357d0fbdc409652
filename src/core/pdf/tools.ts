import type { Options } from '../formats/options';
import { EACH_PAGE } from './page-ranges';

/** The engine takes any mix of these in one job. The screens offer one at a time. */
export const EDIT_TOOLS = ['compress', 'merge', 'split', 'rotate'] as const;

export type EditTool = (typeof EDIT_TOOLS)[number];

const NO_TOOL: Options = {
  merge: undefined,
  split: undefined,
  rotate: undefined,
  pages: undefined,
  pageTurns: undefined,
  compressPreset: undefined,
  targetKB: undefined,
};

const STARTS: Record<EditTool, Options> = {
  compress: { compressPreset: 'medium' },
  merge: { merge: true },
  split: { split: EACH_PAGE },
  rotate: { rotate: 0 },
};

/** The change of options that puts one tool in the place of any other. */
export const startOf = (tool: EditTool): Options => ({ ...NO_TOOL, ...STARTS[tool] });

/** Without any option a PDF is only packed more tightly, which is compression without loss. */
export function toolOf({ merge, split, rotate, pageTurns }: Options): EditTool {
  if (merge) return 'merge';
  if (split !== undefined) return 'split';
  return rotate !== undefined || pageTurns ? 'rotate' : 'compress';
}
