import { statSync, rmSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { audioTargets } from '../../src/core/formats/audio';
import { testPhone } from '../support/phone';
import { corpusFiles, judge } from './corpus';

const app = testPhone();

/** Of a longer video, only the MP4 and the MP3 are whole. The other targets take an excerpt. */
const LONG_SECONDS = 60;
const EXCERPT = { trimStart: 200, trimEnd: 204 };
const BRANDS = { mp4: 'isom', mov: 'qt  ', '3gp': '3gp6' };

/** Decodes every frame, and fails on any error that FFmpeg prints. */
async function examine(path: string, strict = true) {
  const entries = 'frame=stream_index,best_effort_timestamp_time,pkt_duration_time,duration_time';
  const script = `ffprobe -v error -of json -show_format -show_streams -show_entries ${entries} "$0" ${strict ? '2>&1' : ''}`;
  const { format, streams, frames } = JSON.parse(await judge('sh', '-c', script, path));
  const timed = streams.map((stream) => {
    const own = frames.filter((frame) => frame.stream_index === stream.index);
    const last = own.findLast((frame) => frame.best_effort_timestamp_time);
    const end =
      Number(last?.best_effort_timestamp_time) + Number(last?.pkt_duration_time ?? last?.duration_time ?? 0);
    return { ...stream, frames: own.length, end: end - Math.max(0, Number(format.start_time ?? 0)) };
  });
  const picture = timed.find(
    ({ codec_type, disposition }) => codec_type === 'video' && !disposition.attached_pic,
  );
  const sounds = timed.filter(({ codec_type }) => codec_type === 'audio');
  return {
    format,
    streams,
    picture,
    sounds,
    seconds: Math.max(...[picture ?? [], sounds].flat().map(({ end }) => end)),
  };
}

function aspectOf({ width, height, sample_aspect_ratio = '1:1', side_data_list = [] }) {
  const [across, down] = sample_aspect_ratio.split(':').map(Number);
  const aspect = (width * across) / (height * down);
  return side_data_list.some(({ rotation }) => Math.abs(rotation) === 90) ? 1 / aspect : aspect;
}

/** The PSNR of the first seconds, frame against frame at the same time. A wrong turn or a shift scores under 25. */
async function likeness(output: string, input: string, { format, picture, trim }) {
  // FFmpeg would delay the picture by the sound's run-up before zero.
  const from = trim ? `-ss ${trim.trimStart}` : `-itsoffset ${Math.min(0, format.start_time)}`;
  // Unlike players, FFmpeg takes untagged HD to be BT.601.
  const matrix = !picture.color_space && picture.width >= 1280 ? 'bt709' : 'auto';
  // It also starts a fragmented MP4 with B-frames late. A GIF has no start of its own to go by.
  const start = output.endsWith('.gif') ? 0 : 'STARTPTS';
  const tenASecond = `settb=AVTB,setpts=PTS-${start}-500,fps=10:start_time=0.1:round=up`;
  const small = `scale=96:96:flags=area:in_color_matrix=${matrix},format=rgb24,${tenASecond}`;
  const graph = `[0:v:0]${small}[a];[1:v:0]${small}[b];[a][b]psnr=shortest=1`;
  const log = await judge(
    'sh',
    '-c',
    `ffmpeg -t 4 -i "$0" ${from} -t 4 -i "$1" -lavfi "${graph}" -an -f null - 2>&1`,
    output,
    input,
  );
  return Number(/average:(\S+)/.exec(log)[1].replace('inf', '99'));
}

const locationIn = (path: string) => judge('exiftool', '-q', '-q', '-ee', '-a', '-gps*', '-location*', path);

async function convert(path: string, target: string, options = {}) {
  const report = await app.convert(path, target, options);
  expect(report.error).toBeNull();
  expect(report.warnings.join()).not.toMatch(/damaged/);
  return report;
}

describe.concurrent.each(corpusFiles('video'))('$name', ({ path }) => {
  let examined: Promise<Awaited<ReturnType<typeof examine>>>;
  async function source(whole = false) {
    const facts = await (examined ??= examine(path, false));
    const trim = facts.seconds > LONG_SECONDS && !whole ? EXCERPT : undefined;
    const kept = (seconds: number) => (trim ? trim.trimEnd - trim.trimStart : seconds);
    return { ...facts, trim, kept, hdr: facts.picture.color_transfer === 'arib-std-b67' };
  }

  test.each(Object.keys(BRANDS))('to %s', async (target) => {
    const before = await source(target === 'mp4');
    const {
      outputs: [output],
      warnings,
    } = await convert(path, target, before.trim);
    const after = await examine(output);

    expect(after.format.tags.major_brand).toBe(BRANDS[target]);
    expect(`${after.picture.codec_name} ${after.picture.pix_fmt}`).toMatch(
      target === '3gp' ? /^h264 yuvj?420p$/ : /^h264 yuvj?420p$|^hevc/,
    );
    expect(aspectOf(after.picture) / aspectOf(before.picture)).toBeCloseTo(1, 2);
    // A copy of HDR shows a last frame that the input hid but others depend on.
    const keepsHdr = before.hdr && target !== '3gp';
    if (!before.trim)
      expect(after.picture.frames).toBe(keepsHdr ? Number(before.picture.nb_frames) : before.picture.frames);
    expect(Math.abs(after.picture.end - before.kept(before.picture.end))).toBeLessThan(0.1);
    expect(after.sounds.map(({ codec_name, channels }) => [codec_name, channels])).toEqual(
      before.sounds.map(({ channels }) => ['aac', channels]),
    );
    for (const [i, { end }] of before.sounds.entries())
      expect(Math.abs(after.sounds[i].end - before.kept(end))).toBeLessThan(0.1);

    const flattened = before.hdr && after.picture.codec_name === 'h264';
    expect(after.picture.color_transfer === 'arib-std-b67').toBe(before.hdr && !flattened);
    if (!flattened) expect(await likeness(output, path, before)).toBeGreaterThan(30);
    expect(after.format.tags.creation_time?.slice(0, 10)).toBe(
      before.format.tags?.creation_time?.slice(0, 10),
    );
    expect(await locationIn(output)).toBe('');
    if (after.streams.length < before.streams.length) expect(warnings.join()).toMatch(/left out/);
  });

  test('compressed', async () => {
    const before = await source();
    const {
      outputs: [output],
    } = await convert(path, 'mp4', { ...before.trim, compressPreset: 'small' });
    const after = await examine(output);
    expect(statSync(output).size).toBeLessThanOrEqual(statSync(path).size);
    expect(after.sounds).toHaveLength(before.sounds.length);
    expect(Math.abs(after.seconds - before.kept(before.seconds))).toBeLessThan(0.1);
  });

  test('to gif and frames', async () => {
    const before = await source();
    const seconds = before.kept(before.seconds);
    const {
      outputs: [gif],
    } = await convert(path, 'gif', { ...before.trim, width: 240, framesPerSecond: 10 });
    const { picture } = await examine(gif);
    expect(Math.abs(picture.end - seconds)).toBeLessThan(0.15);
    expect(aspectOf({ ...picture, sample_aspect_ratio: '1:1' }) / aspectOf(before.picture)).toBeCloseTo(
      1,
      1.7,
    );
    if (!before.hdr) expect(await likeness(gif, path, before)).toBeGreaterThan(25);

    const { outputs } = await convert(path, 'frames', { ...before.trim, frameEvery: 3 });
    expect(outputs).toHaveLength(Math.ceil(seconds / 3));
    for (const frame of outputs)
      expect(aspectOf((await examine(frame)).picture) / aspectOf(before.picture)).toBeCloseTo(1, 2);
  });

  test.each(Object.keys(audioTargets))('soundtrack to %s', async (target) => {
    const before = await source(target === 'mp3');
    if (before.sounds.length === 0)
      return expect((await app.convert(path, target)).error).toMatch(/no sound/);
    const { outputs } = await convert(path, target, before.trim);
    expect(outputs).toHaveLength(before.sounds.length);
    for (const [i, output] of outputs.entries()) {
      expect(Math.abs((await examine(output)).seconds - before.kept(before.sounds[i].end))).toBeLessThan(
        0.15,
      );
      if (/gps/.test(path)) expect(await locationIn(output)).toBe('');
      rmSync(output);
    }
  });
});
