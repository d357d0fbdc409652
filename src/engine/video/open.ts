import type { VideoFormat } from '../../core/formats/video';
import { Failure } from '../../core/problems';
import type { EngineInput, Task } from '../domain';
import { inputInMemory } from '../input-in-memory';
import { loadFileBytes } from '../io/shipped';
import { describe } from './describe';
import type { Movie } from './movie';
import hdrRed from './samples/hdr-red.mov?file';
import { changesSetup } from './setups';
import { glanceAt } from './stills';

/** Taken for standard range, HDR's red has nearly half as much green in it. */
const MOST_GREEN_IN_RED = 0.3;

let platformMapsHdr: boolean | undefined;

export const sampleInput = async (file: string, format: VideoFormat): Promise<EngineInput<VideoFormat>> =>
  inputInMemory(await loadFileBytes(file), format);

async function movieOf(input: EngineInput<VideoFormat>, task: Task): Promise<Movie> {
  const { movie } = await describe(input, task);
  if (!movie) throw new Failure('damaged');
  return movie;
}

/** No platform says whether it maps HDR when it draws, so it is given a red one to draw. */
async function drawsHdrInFullColour(task: Task): Promise<boolean> {
  const sample = await movieOf(await sampleInput(hdrRed, 'mov'), task);
  const [red = 0, green = 0] = await glanceAt(sample, task);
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
