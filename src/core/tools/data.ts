import { fromUtf8 } from '../bytes';
import { convertText, type DataOrder } from '../data/convert';
import { type DataFormat, guessFormat, SNIFFED_LENGTH } from '../data/sniff';
import type { Engine } from '../engine/contract';
import { assertPresent } from '../engine/file-failure';
import { dataFormatOf, dataTargets, likeliestDataTarget } from '../formats/data';
import { extensionOf } from '../formats/file-name';
import { assertFileSize, LIMITS } from '../limits';
import { Failure, type Problem } from '../problems';
import { glimpseOf, type LongResult } from './result';
import { asFile, type Disk, type Flow, flowOf, isTyped, type Source } from './source';

async function formatOf({ files, contents }: Disk, source: Source): Promise<DataFormat> {
  if (typeof source === 'string') return guessFormat(source);
  if (source.size === 0) throw new Failure('empty-file');
  await assertPresent(files, [source]);
  const bytes = await contents.read(source.uri, 0, Math.min(source.size, SNIFFED_LENGTH));
  return dataFormatOf({ bytes, extension: extensionOf(source.name) }) ?? guessFormat(fromUtf8(bytes));
}

/** What the user has chosen, with the likeliest formats where they have not. */
export async function orderFor(disk: Disk, source: Source, chosen: Partial<DataOrder>): Promise<DataOrder> {
  const from = chosen.from ?? (await formatOf(disk, source));
  return { from, to: chosen.to ?? likeliestDataTarget(from), readNumbers: chosen.readNumbers };
}

/** Typed text is converted here. Long text and files go to the engine, which runs the same code in a worker. */
export async function convertDataSource(
  { device, engine }: { device: Disk; engine: Engine },
  source: Source,
  chosen: Partial<DataOrder>,
  untilChanged?: AbortSignal,
): Promise<LongResult> {
  const order = await orderFor(device, source, chosen);
  const { from, to, readNumbers } = order;
  const size = typeof source === 'string' ? source.length : source.size;
  assertFileSize(size, LIMITS.dataBytes);
  let warnings: Problem[] = [];

  const flow: Flow = async (take, signal = new AbortController().signal) => {
    if (typeof source === 'string' && isTyped(source)) {
      const converted = convertText(source, order);
      ({ warnings } = converted);
      return flowOf(device, converted.text)(take);
    }
    const converted = await asFile(device, source, (file) => {
      const inputs = [{ file, info: { domain: 'data', format: from } } as const];
      return engine.convert({ domain: 'data', inputs, target: to, options: { readNumbers } }, { signal });
    });
    ({ warnings } = converted);
    for (const output of converted.outputs)
      await flowOf(device, { ...output, name: '' })(take).finally(() => device.files.remove(output.uri));
  };

  return { ...(await glimpseOf(flow, untilChanged)), flow, warnings, kind: dataTargets[to] };
}
