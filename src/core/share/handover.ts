import { sumBy, totalBytes } from '../arithmetic';
import type { Bench } from '../bench/bench';
import type { Preset } from '../bench/draft';
import type { LocalFile } from '../device/files';
import type { Input } from '../formats/types';
import type { Job } from '../jobs/job';
import { MB } from '../limits';
import type { ProblemCode } from '../problems';

/** An extension cannot keep the screen awake or run behind it, so it takes only what should end within a minute or so. */
const EXTENSION_LIMITS = { bytes: 500 * MB, files: 50, videoSeconds: 180 };

/** The app has more memory and time, so what failed for these causes may succeed there. */
const CURED_BY_THE_APP: (ProblemCode | undefined)[] = ['engine-stopped', 'not-enough-memory', 'interrupted'];

export type Work = Preset & { inputs: Input[] };

/** What the share extension leaves for the app's Bench: files and their settings, a domain each. */
export type Handover = (Preset & { files: LocalFile[] })[];

export function isTooMuchForExtension(work: Work[]): boolean {
  const files = work.flatMap(({ inputs }) => inputs.map(({ file }) => file));
  const videos = work.flatMap(({ domain, inputs }) => (domain === 'video' ? inputs : []));
  const videoSeconds = sumBy(videos, ({ info }) => info.durationSec ?? 0);
  return (
    files.length > EXTENSION_LIMITS.files ||
    totalBytes(files) > EXTENSION_LIMITS.bytes ||
    videoSeconds > EXTENSION_LIMITS.videoSeconds
  );
}

export function workForTheApp(jobs: Job[]): Work[] {
  return jobs.flatMap(({ domain, target, options, items }) => {
    const inputs = items.flatMap((item) => (CURED_BY_THE_APP.includes(item.error?.code) ? item.inputs : []));
    return inputs.length > 0 ? [{ domain, target, options, inputs }] : [];
  });
}

export const handoverOf = (work: Work[]): Handover =>
  work.map(({ domain, target, options, inputs }) => ({
    domain,
    target,
    options,
    files: inputs.map(({ file }) => file),
  }));

/** The user still presses Convert, so the limits apply as they do to any pick. */
export async function loadHandover(bench: Bench, handover: Handover): Promise<void> {
  for (const [index, { files, ...preset }] of handover.entries()) {
    await (index === 0 ? bench.load(files, preset) : bench.add(files));
    if (index > 0) bench.change(preset.domain, preset);
  }
}
