import {
  type MetadataTags,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import type { MovieTarget } from '../../../core/formats/video';
import type { Attempt } from '../../../core/video/attempts';
import type { PictureEncoding } from '../../../core/video/encoding';
import { ascii } from '../../io/bytes';
import type { Sink } from '../../io/services';
import { Writer } from '../../io/writer';
import { inSteps } from '../../workers/progress';
import type { Span } from '../movie';
import { LOCATION_BOX } from '../tags';
import { copiedPicture } from './copied-picture';
import { encodedPicture } from './encoded-picture';
import { inStep } from './lane';
import type { Reading } from './reading';
import { type SoundJob, soundLane } from './sound';

export interface MovieJob {
  target: MovieTarget;
  span: Span;
  picture: PictureEncoding | 'copy';
  sounds: SoundJob[];
  tags: MetadataTags;
  keepsLocation: boolean;
  output: Sink;
  /** The work stops as soon as it has written more. */
  mostBytes: number;
  /** How many stretches of the picture there are cores and memory to encode at once. */
  atOnce: number;
}

export interface Written extends Attempt {
  durationSec: number;
}

const BRANDS_AT = 8;
/** The major brand, its version and three compatible brands: just as long as what mediabunny writes for H.264. */
const THREE_GP_BRANDS = '3gp6\0\0\x01\x003gp6isomavc1';
const PROGRESS_STEP = 0.002;

function createOutput(
  { target, tags }: MovieJob,
  write: (chunk: StreamTargetChunk) => Promise<void>,
): Output {
  const Format = target === 'mov' ? MovOutputFormat : Mp4OutputFormat;
  // Galleries look for the location in the user data box, not in the list of tags that an MP4 usually has.
  const format = new Format({ fastStart: false, metadataFormat: tags.raw?.[LOCATION_BOX] ? 'udta' : 'auto' });
  const output = new Output({ format, target: new StreamTarget(new WritableStream({ write })) });
  output.setMetadataTags(tags);
  return output;
}

/** Writes one MP4, MOV or 3GP. Gives nothing, and writes nothing, for a copy that could not be exact. */
export async function writeMovie(
  reading: Reading,
  job: MovieJob,
  onProgress: (fraction: number) => unknown,
): Promise<Written | undefined> {
  const { span } = job;
  const picture =
    job.picture === 'copy'
      ? await copiedPicture(reading, span, job.keepsLocation)
      : encodedPicture(reading, span, job.picture, job.atOnce);
  if (!picture) return undefined;
  const lanes = await Promise.all([
    Promise.resolve(picture),
    ...job.sounds.map((sound) => soundLane(reading, sound, span)),
  ]);

  const writer = new Writer(job.output, reading.echoes);
  let bytes = 0;
  function write({ data, position }: { data: Uint8Array; position: number }) {
    writer.position = position;
    bytes = Math.max(bytes, position + data.length);
    return writer.write(data);
  }
  const output = createOutput(job, write);
  for (const lane of lanes) lane.addTo(output);
  await output.start();

  const report = inSteps(PROGRESS_STEP, onProgress);
  let durationSec = 0;
  for await (const time of inStep(lanes)) {
    durationSec = Math.max(durationSec, time);
    const fraction = Math.min(1, durationSec / (span.end - span.start));
    report(fraction);
    if (bytes > job.mostBytes && fraction > 0) {
      await output.cancel();
      return { whole: false, bytes: bytes / fraction, durationSec };
    }
  }
  await output.finalize();
  // A 3GP file is an MP4 under other brands, which mediabunny does not write.
  if (job.target === '3gp') await write({ position: BRANDS_AT, data: ascii(THREE_GP_BRANDS) });
  await writer.flush();
  return { whole: true, bytes, durationSec };
}
