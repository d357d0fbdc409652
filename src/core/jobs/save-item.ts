import type { Files, OutputFile } from '../device/files';
import type { Outbox } from '../device/system';
import type { Converted } from '../engine/contract';
import { rethrowWithCause } from '../engine/file-failure';
import { targetOf } from '../formats/catalogue';
import { stemOf } from '../formats/file-name';
import type { Job, JobItem } from './job';
import type { JobRecords } from './job-records';
import type { FreeName, NameLender } from './output-names';

/**
 * Moves an item's outputs into the app folder and records it as done. The names are stored before the first move,
 * so that launch recovery can take back the files of an item whose app was killed halfway.
 */
export function createItemSaver(
  files: Files,
  records: JobRecords,
  withFreeNames: NameLender,
  outbox?: Outbox,
) {
  async function save(
    job: Job,
    item: JobItem,
    converted: Converted,
    freeName: FreeName,
  ): Promise<OutputFile[]> {
    const { extension, mime } = targetOf(job.domain, job.target);
    const sourceStem = stemOf(item.inputs[0]?.file.name ?? '');
    const leftovers = converted.outputs.map(({ uri }) => uri);
    try {
      const moves: { from: string; to: OutputFile }[] = [];
      for (const { uri, size, stem = sourceStem, suffix } of converted.outputs) {
        const name = await freeName({ stem, suffix, extension });
        moves.push({ from: uri, to: { uri: files.outputUri(name), name, size, mime } });
      }
      const outputs = moves.map(({ to }) => to);
      await records.update({ ...item, state: 'running', outputs, error: null });
      for (const { from, to } of moves) {
        await files.publish(from, to);
        leftovers.push(to.uri);
      }
      const done: JobItem = { ...item, state: 'done', outputs, warnings: converted.warnings, error: null };
      await outbox?.post(job, done);
      await records.complete(job, done);
      return outputs;
    } catch (error) {
      return await rethrowWithCause(error, files, []).finally(() =>
        Promise.all(leftovers.map((uri) => files.remove(uri))),
      );
    }
  }

  return (job: Job, item: JobItem, converted: Converted) =>
    withFreeNames((freeName) => save(job, item, converted, freeName));
}
