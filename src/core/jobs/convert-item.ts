import pLimit from 'p-limit';
import type { Files } from '../device/files';
import type { ConvertControl, Converted, Engine } from '../engine/contract';
import { targetOf } from '../formats/catalogue';
import { Failure, problemOf } from '../problems';
import { flawOf } from './check-output';
import type { Job, JobItem } from './job';

const CHECKS_AT_ONCE = 8;
/** Said of an output, these mean that the conversion went wrong, not that the user's file is bad. */
const UNREADABLE = ['empty-file', 'unknown-format', 'truncated', 'damaged'];

/** Converts an item to temporary files, then opens each afresh to see that it is what was meant. */
export async function convertItem(
  { engine, files }: { engine: Engine; files: Files },
  { domain, target, options }: Job,
  item: JobItem,
  control: ConvertControl,
): Promise<Converted> {
  const name = `output.${targetOf(domain, target).extension}`;

  async function check({ uri, size, expect }: Converted['outputs'][number]) {
    if (!expect) return;
    const found = await engine.inspect({ uri, size, name }, control.signal).catch((error: unknown) => {
      const { code } = problemOf(error);
      throw UNREADABLE.includes(code) ? new Failure('bad-output', { flaw: code }) : error;
    });
    const flaw = flawOf(found, expect, options);
    if (flaw) throw new Failure('bad-output', { flaw });
  }

  const converted = await engine.convert({ domain, inputs: item.inputs, target, options }, control);
  try {
    await pLimit(CHECKS_AT_ONCE).map(converted.outputs, check);
    if (control.signal.aborted) throw new Failure('interrupted');
    return converted;
  } catch (error) {
    await Promise.all(converted.outputs.map(({ uri }) => files.remove(uri)));
    throw error;
  }
}
