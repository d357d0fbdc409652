import type { VideoFormat } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import type { EngineInput, Task } from '../domain';
import { blobSource } from '../io/reader';
import { loadFile } from '../io/shipped';
import { describe } from './describe';
import type { Movie } from './movie';
import hdrRed from './samples/hdr-red.mov?file';
import { changesSetup } from './setups';
import { glanceAt } from './stills';

/** Taken for standard range, HDR's red has nearly half as much green in it. */
const MOST_GREEN_IN_RED = 0.3;

let platformMapsHdr: boolean | undefined;

export const inputOf = (blob: Blob, format: VideoFormat): EngineInput<VideoFormat> => ({
  source: blobSource(blob),
  format,
  head: new Uint8Array(),
});

async function movieOf(input: EngineInput<VideoFormat>, task: Task): Promise<Movie> {
  const { movie } = await describe(input, task);
  if (!movie) throw new Failure('damaged');
  return movie;
}

/** No platform says whether it maps HDR when it draws, so it is given a red one to draw. */
async function drawsHdrInFullColour(task: Task): Promise<boolean> {
  const [red = 0, green = 0] = await glanceAt(
    await movieOf(inputOf(await loadFile(hdrRed), 'mov'), task),
    task,
  );
  return green < red * MOST_GREEN_IN_RED;
}

/** A movie that is ready to be decoded. */
export async function openMovie(input: EngineInput<VideoFormat>, task: Task): Promise<Movie> {
  const [described, changes] = await Promise.all([movieOf(input, task), changesSetup(input, task)]);
  const movie = { ...described, changesSetup: changes };
  if (!movie.picture.hdr) return movie;
  platformMapsHdr ??= await drawsHdrInFullColour(task);
  return { ...movie, drawnWashedOut: !platformMapsHdr };
}
