// A stand-in plays react-native-compressor. The engine, the checks and the job around it are the real ones.
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { withNativeCompression } from '../../src/core/jobs/native-compression';
import { testPhone } from '../support/phone';
import { ffmpeg, probe } from './judge';

const SAMPLE = join(__dirname, '../../src/phone/compressor-sample.mp4');
const fileOf = (uri: string) => ({ uri, name: 'video.mp4', size: statSync(uri).size });
/** The engine writes the High profile, so this tells whose picture an output holds. */
const STAND_IN_PROFILE = 'Constrained Baseline';

let fault: string;
let made: string[];
let count = 0;

/** As the library does on Android, it copies the sound and the location, and stamps the result with a new date. */
const compressor = {
  sample: async () => fileOf(SAMPLE),
  async compress({ uri }, { longSide, kbps, mute }) {
    const encode = `-vf scale=${longSide}:-2 -c:v libx264 -preset ultrafast -b:v ${Math.round(kbps)}k ${mute ? '-an' : '-c:a copy'}`;
    const extra = uri === SAMPLE || !fault ? '' : ` ${fault}`;
    const bytes = await ffmpeg(
      `-i input ${encode} -metadata creation_time=2030-01-01${extra} -f mp4 output`,
      uri,
    );
    const path = app.write(`native-${count++}.mp4`, bytes);
    if (uri !== SAMPLE) made.push(path);
    return path;
  },
};

const app = testPhone(() => ({ compressor }));
let source: string;

beforeAll(async () => {
  const tags = '-metadata location=+48.8577+002.2950/ -metadata creation_time=2024-05-02T09:30:00Z';
  source = app.write(
    'holiday.mov',
    await ffmpeg(
      `-f lavfi -i testsrc2=320x240:d=1 -f lavfi -i sine=d=1 -c:v mpeg4 -q:v 2 ${tags} -f mov output`,
    ),
  );
});
beforeEach(() => {
  [fault, made] = ['', []];
});

async function compress(options = {}) {
  const { error, outputs } = await app.convert(source, 'mp4', { compressPreset: 'medium', ...options });
  expect(error).toBeNull();
  expect(made.filter(existsSync)).toEqual([]);
  return probe(outputs[0]);
}

test('its result is used, without the location and with the capture date', async () => {
  const { picture, sounds, format } = await compress();
  expect(picture.profile).toBe(STAND_IN_PROFILE);
  expect(sounds).toHaveLength(1);
  expect(format.tags.location).toBeUndefined();
  expect(format.tags.creation_time).toMatch(/^2024-05-02/);
});

test.each([
  ['fails', '-no-such-option 1'],
  ['drops the sound', '-an'],
  ['drops the picture', '-vn'],
  ['stops early', '-t 0.4'],
  ['turns the picture', '-s 240x320'],
  ['makes a larger file', '-qp 1 -g 1'],
])('the engine takes over when it %s', async (_, args) => {
  fault = args;
  const { picture, sounds } = await compress();
  expect(picture).toMatchObject({ profile: 'High', width: 320, nb_frames: '25' });
  expect(sounds).toHaveLength(1);
});

test('a trim is not given to it', async () => {
  await compress({ trimStart: 0.2 });
  expect(made).toEqual([]);
});

test('nothing is given to it when its probe fails', async () => {
  const { engine, device } = app.phone;
  const given: string[] = [];
  const handsBack = { ...compressor, compress: async ({ uri }) => given.push(uri) && uri };
  const convert = withNativeCompression(async () => 'by the engine', {
    engine,
    files: device.files,
    compressor: handsBack,
  });
  const item = { inputs: [{ file: fileOf(source), info: await engine.inspect(fileOf(source)) }] };
  expect(await convert({ domain: 'video', options: { compressPreset: 'medium' } }, item, {})).toBe(
    'by the engine',
  );
  expect(given).toEqual([SAMPLE]);
  expect(existsSync(SAMPLE)).toBe(true);
});
