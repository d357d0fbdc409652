import type { Bench } from '../bench/bench';
import type { Preset } from '../bench/draft';
import type { LocalFile } from '../device/files';

/**
 * Puts files on a Bench with a recipe's settings, from where they convert under the same limits as any others.
 * Only `ready` files may convert unseen: with `other-kind` or `unreadable` ones among them, the user looks first.
 */
export async function loadRecipe(
  bench: Bench,
  { domain, target, options }: Preset,
  files: LocalFile[],
): Promise<'ready' | 'other-kind' | 'unreadable'> {
  await bench.load(files, { domain, target, options });
  const { groups, rejected } = bench.draft.getState();
  if (groups.some((group) => group.domain !== domain)) return 'other-kind';
  return groups.length > 0 && rejected.length === 0 ? 'ready' : 'unreadable';
}
