// FFmpeg, run in Node, judges what mediabunny and WebCodecs wrote in the browser. It also makes inputs.
import { readFileSync } from 'node:fs';
import { plainCore } from '../support/ffmpeg-core';

/** A file's path, or its bytes. */
type Media = string | Buffer;
const bytesOf = (media: Media) => (typeof media === 'string' ? readFileSync(media) : media);

async function run(program: 'exec' | 'ffprobe', line: string, input?: Media) {
  const core = await plainCore();
  const printed = { stdout: '', stderr: '' };
  core.setLogger(({ type, message }) => (printed[type] += message === 'Aborted()' ? '' : message));
  if (input) core.FS.writeFile('input', bytesOf(input));
  core[program]('-v', 'error', ...line.split(' '));
  if (printed.stderr) throw new Error(printed.stderr);
  return program === 'exec' ? Buffer.from(core.FS.readFile('output')) : JSON.parse(printed.stdout);
}

/** The command line names its files "input" and "output". Any error, in decoding too, is thrown. */
export const ffmpeg = (line: string, input?: Media): Promise<Buffer> => run('exec', line, input);

export async function probe(media: Media) {
  const { format, streams } = await run('ffprobe', '-of json -show_format -show_streams input', media);
  const sounds = streams.filter(({ codec_type }) => codec_type === 'audio');
  return { format, streams, sounds, picture: streams.find(({ codec_type }) => codec_type === 'video') };
}

const GRID = 8;
const CORNERS = {
  topLeft: 0,
  topRight: GRID - 1,
  bottomLeft: GRID * (GRID - 1),
  bottomRight: GRID * GRID - 1,
  middle: (GRID * GRID + GRID) / 2,
};

/** The red, green and blue in each corner and the middle of every frame in the file, upright. Hidden frames count too. */
export async function cornersOf(media: Media) {
  const hidden = bytesOf(media).indexOf('ftyp') === 4 ? '-ignore_editlist 1 ' : '';
  const filters = `format=rgb24,scale=${GRID}:${GRID}:flags=area`;
  const rgb = await ffmpeg(
    `${hidden}-i input -vf ${filters} -fps_mode passthrough -enc_time_base -1 -f rawvideo output`,
    media,
  );
  return Array.from({ length: rgb.length / 3 / GRID ** 2 }, (_, frame) => {
    const pixel = (index: number) => [...rgb.subarray(3 * (frame * GRID ** 2 + index)).subarray(0, 3)];
    return Object.fromEntries(Object.entries(CORNERS).map(([corner, index]) => [corner, pixel(index)]));
  });
}

const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

/** A wrong colour matrix or range is further off than the tolerance, and so has no name. */
export const nameOf = (rgb: number[], tolerance = 18) =>
  Object.keys(COLOURS).find((name) =>
    COLOURS[name].every((value, i) => Math.abs(value - rgb[i]) <= tolerance),
  ) ?? rgb.join();

/** What a corner shows, as "10 red, 5 green". */
export async function colourRuns(media: Media, corner: keyof typeof CORNERS = 'bottomRight') {
  const names = (await cornersOf(media)).map((corners) => nameOf(corners[corner]));
  const starts = names.flatMap((name, i) => (name === names[i - 1] ? [] : [i]));
  return starts.map((start, i) => `${(starts[i + 1] ?? names.length) - start} ${names[start]}`).join(', ');
}

/** When a sound track is first loud, in seconds. */
export async function beepAt(media: Media, track = 0) {
  const pcm = await ffmpeg(
    `-i input -map 0:a:${track} -af aresample=8000:first_pts=0 -ac 1 -f s8 output`,
    media,
  );
  return new Int8Array(pcm).findIndex((sample) => Math.abs(sample) > 30) / 8000;
}
