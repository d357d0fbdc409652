import type { Bench } from '../bench/bench';
import type { Preset } from '../bench/draft';
import type { LocalFile } from '../device/files';

/**
 * Puts files on a Bench with a recipe's settings, from where they convert under the same limits as any others.
 * Unless they are `ready`, the user should look at the Bench first.
 */
export async function loadRecipe(
  bench: Bench,
  { domain, target, options }: Preset,
  files: LocalFile[],
): Promise<'ready' | 'other-kind' | 'incomplete'> {
  await bench.load(files, { domain, target, options });
  const { groups } = bench.draft.getState();
  if (groups.some((group) => group.domain !== domain)) return 'other-kind';
  // Some may be unreadable, or the user may have put others on the Bench while these were being read.
  const loaded = groups.flatMap(({ inputs }) => inputs.map(({ file }) => file.uri));
  const given = new Set(files.map(({ uri }) => uri));
  return given.size > 0 && loaded.length === given.size && loaded.every((uri) => given.has(uri))
    ? 'ready'
    : 'incomplete';
}
