// The fixtures show a white top left corner on red, green, blue and yellow, a second each, and beep at 2 s.
import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { video } from '../../src/core/formats/video';
import { filesUnder, testPhone } from '../support/phone';
import { beepAt, colourRuns, cornersOf, ffmpeg, nameOf, probe } from './judge';

const app = testPhone();
const fixture = (name: string) => join(__dirname, '../fixtures/video', name);
const CLIP = fixture('clip.mp4');
const WHOLE = '10 red, 10 green, 10 blue, 10 yellow';
const made = async (name: string, line: string) => app.write(name, await ffmpeg(`${line} output`, CLIP));

async function convert(path: string, target: string, options = {}) {
  const { error, outputs, warnings } = await app.convert(path, target, options);
  expect(error).toBeNull();
  return { output: outputs[0], outputs, warnings, ...(await probe(outputs[0])) };
}

/** Adds the other's sample description to an MP4 that has one track, and its index at the end. */
function withSetupOf(other: Buffer, mp4: Buffer) {
  const startOf = (file: Buffer, type: string) => file.lastIndexOf(type) - 4;
  const endOfSetups = (file: Buffer) => startOf(file, 'stsd') + file.readUInt32BE(startOf(file, 'stsd'));
  const [setup, end] = [other.subarray(startOf(other, 'avc1'), endOfSetups(other)), endOfSetups(mp4)];
  for (const at of ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'].map((type) => startOf(mp4, type)))
    mp4.writeUInt32BE(mp4.readUInt32BE(at) + setup.length, at);
  mp4.writeUInt32BE(2, startOf(mp4, 'stsd') + 12);
  return Buffer.concat([mp4.subarray(0, end), setup, mp4.subarray(end)]);
}

describe('containers', () => {
  test.each([
    ['clip.mp4', 'mov', 'qt  '],
    ['clip.flv', '3gp', '3gp6'],
    ['streamed.webm', 'mp4', 'isom'],
    ['wide-pixels.avi', '3gp', '3gp6'],
  ])(
    '%s becomes H.264 and AAC in %s, with every frame, in shape and in sync',
    async (name, target, brand) => {
      const { output, format, streams, picture, warnings } = await convert(fixture(name), target);
      expect(warnings).toEqual([]);
      expect(format.tags.major_brand).toBe(brand);
      expect(streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
      expect(picture).toMatchObject({ width: 160, height: 96, pix_fmt: 'yuv420p' });
      expect(await colourRuns(output)).toBe(WHOLE);
      expect(await beepAt(output)).toBeCloseTo(await beepAt(fixture(name)), 1.6);
    },
  );

  test('AV1, which only the platform decodes, keeps sound that only FFmpeg encodes', async () => {
    const { output } = await convert(fixture('av1.webm'), 'mp4');
    expect(await colourRuns(output)).toBe(WHOLE);
    expect(await beepAt(output)).toBeCloseTo(2, 1.6);
  });

  test('what phones play already is copied, bit for bit', async () => {
    const packets = (path: string) =>
      ffmpeg('-i input -map 0 -c copy -f streamhash output', path).then(String);
    expect(await packets((await convert(CLIP, 'mov')).output)).toBe(await packets(CLIP));
  });

  test('every sound track keeps its language, and subtitles are named as left out', async () => {
    const { output, sounds, warnings } = await convert(fixture('two-sounds.mkv'), 'mp4');
    expect(sounds.map(({ tags, disposition }) => [tags.language, disposition.default])).toEqual([
      ['eng', 1],
      ['ger', 0],
    ]);
    expect(await beepAt(output, 1)).toBeCloseTo(await beepAt(output, 0), 1.6);
    expect(warnings).toEqual(['1 subtitle track was left out.']);
  });

  test('clips that were encoded apart and then joined keep every frame', async () => {
    const clip = (options: string) => ffmpeg(`-i input -an -c:v libx264 -bf 0 ${options} output`, CLIP);
    const first = await clip('-t 2 -f flv');
    const second = await clip('-ss 2 -profile:v baseline -output_ts_offset 2 -f flv');
    const flv = Buffer.concat([first, second.subarray(13)]);
    const mp4 = withSetupOf(await clip('-profile:v baseline -f mp4'), await clip('-f mp4'));
    for (const joined of [flv, mp4])
      expect(await colourRuns((await convert(app.write('joined', joined), 'mov')).output)).toBe(WHOLE);
  });

  test('frames that an edit list hides at the end stay hidden', async () => {
    const trimmed = await ffmpeg(
      '-i input -an -c:v libx264 -b_strategy 0 -sc_threshold 0 -f mp4 output',
      CLIP,
    );
    trimmed.writeUInt32BE(1500, trimmed.lastIndexOf('elst') + 12);
    const { output } = await convert(app.write('trimmed.mp4', trimmed), 'mov');
    expect(await colourRuns(output)).toBe('10 red, 5 green');
  });

  test('a clock that starts late, and sound that starts after the picture, stay in sync', async () => {
    const late = await made(
      'late.mkv',
      '-i input -itsoffset 0.5 -i input -map 0:v -map 1:a -c:v copy -c:a pcm_s16le -output_ts_offset 100 -f matroska',
    );
    const { output, format } = await convert(late, 'mp4');
    expect(Number(format.duration)).toBeCloseTo(4.5, 0.8);
    expect(await beepAt(output)).toBeCloseTo(2.5, 1.6);
    expect(await beepAt((await convert(late, 'mp4', { trimStart: 1.5 })).output)).toBeCloseTo(1, 1.6);
  });
});

describe('what is kept', () => {
  test.each([{}, { trimStart: 0.5 }])(
    'a rotated video stays upright and loses its location (%o)',
    async (options) => {
      const { output, warnings } = await convert(fixture('rotated.mov'), 'mp4', options);
      expect(await colourRuns(output, 'topRight')).toMatch(/^\d+ white$/);
      expect(readFileSync(output).includes('48.857')).toBe(false);
      expect(warnings.join()).toMatch(/1 track of camera data/);
    },
  );

  test('the capture date and the title always stay, and the location when asked', async () => {
    const kept = { creation_time: '2024-05-02T09:30:00.000000Z', title: 'Colours' };
    const { tags } = (await convert(CLIP, 'mp4')).format;
    expect(tags).toMatchObject(kept);
    expect(tags.location).toBeUndefined();
    const located = await convert(CLIP, 'mp4', { stripLocation: false });
    expect(located.format.tags).toMatchObject({ ...kept, location: '+48.8577+002.2950/' });
    expect((await convert(fixture('clip.flv'), 'mp4')).format.tags.creation_time).toBeUndefined();
  });

  test('a position that a camcorder wrote between the frames is removed from a copy', async () => {
    const message = '17ee8c60-f84d-11d9-8cd6-0800200c9a66+MDPM48.857';
    const camcorder = await made(
      'camcorder.mp4',
      `-i input -map_metadata -1 -c copy -bsf:v h264_metadata=sei_user_data=${message} -f mp4`,
    );
    const alone = readFileSync(camcorder);
    // A filler message takes the first bytes, so that the position is the second message of its unit.
    const second = Buffer.from(alone);
    second.write('0301ff0518', alone.indexOf('051b17ee', 0, 'hex'), 'hex');
    for (const file of [alone, second]) {
      expect(file.includes('48.857')).toBe(true);
      const { output } = await convert(app.write('camcorder.mp4', file), 'mov');
      expect(readFileSync(output).includes('48.857')).toBe(false);
      expect(await colourRuns(output)).toBe(WHOLE);
    }
  });

  test('transparency and sound channels that cannot be kept are named', async () => {
    const sticker = await made(
      'sticker.mov',
      '-i input -t 1 -c:v qtrle -pix_fmt argb -ac 8 -c:a pcm_s16le -f mov',
    );
    expect((await convert(sticker, 'mp4')).warnings.join()).toMatch(/transparency.*8 sound channels/);
  });

  test.each([
    [
      'untagged.mp4',
      '-vf scale=out_color_matrix=bt601,setparams=colorspace=unknown:color_trc=unknown -f mp4',
      0.5,
    ],
    ['full-range.mp4', '-vf scale=out_range=pc,format=yuvj444p -f mp4', 0.5],
    ['interlaced.mkv', '-vf setfield=tff -flags +ildct -c:a copy -f matroska', 0],
    ['dashcam.avi', '-an -c:v libx264 -bf 0 -f avi', 0],
  ])('the colours of %s stay true', async (name, line, trimStart) => {
    const { output, picture } = await convert(await made(name, `-i input ${line}`), 'mov', { trimStart });
    expect(picture.field_order).toBe('progressive');
    expect(await colourRuns(output)).toBe(WHOLE.replace('10', String(10 - 10 * trimStart)));
  });

  test('HDR stays in a copy, and is mapped to full colour when encoded', async () => {
    expect((await convert(fixture('hdr.mov'), 'mp4')).picture).toMatchObject({
      codec_tag_string: 'hvc1',
      color_transfer: 'arib-std-b67',
    });
    const { output, picture, warnings } = await convert(fixture('hdr.mov'), 'mov', { trimStart: 0.5 });
    expect(picture).toMatchObject({ codec_name: 'h264', color_primaries: 'bt709' });
    expect(warnings.join()).toMatch(/HDR became standard range/);
    // Taken for standard range, this red has a third as much green in it.
    const [red, green] = (await cornersOf(output))[0].bottomRight;
    expect(red).toBeGreaterThan(150);
    expect(green / red).toBeLessThan(0.22);
  });
});

describe('tools', () => {
  test.each([
    ['clip.mp4', 1.5, 3.2, '5 green, 10 blue, 2 yellow'],
    ['clip.mp4', 0, 2.3, '10 red, 10 green, 3 blue'],
    ['clip.mp4', 2, 60, '10 blue, 10 yellow'],
    ['wide-pixels.avi', 1.9, 3, '1 green, 10 blue'],
  ])('%s from %d to %d holds those frames and no others', async (name, trimStart, trimEnd, frames) => {
    const { output, sounds } = await convert(fixture(name), 'mp4', { trimStart, trimEnd });
    expect(await colourRuns(output)).toBe(frames);
    expect(await beepAt(output)).toBeCloseTo((await beepAt(fixture(name))) - trimStart, 1.6);
    expect(Number(sounds[0].duration)).toBeCloseTo(Math.min(trimEnd, 4) - trimStart, 2);
  });

  test('resizing fits the box, and muting leaves no sound', async () => {
    const { output, streams } = await convert(fixture('rotated.mov'), 'mp4', {
      width: 100,
      height: 80,
      mute: true,
    });
    expect(streams).toMatchObject([{ width: 80, height: 48 }]);
    expect(await colourRuns(output, 'bottomLeft')).toBe(WHOLE);
  });

  test('the soundtrack comes out alone, without the location', async () => {
    const { output, streams } = await convert(CLIP, 'mp3', { trimStart: 1 });
    expect(streams).toMatchObject([{ codec_name: 'mp3' }]);
    expect(await beepAt(output)).toBeCloseTo(1, 1.6);
    expect(readFileSync(output).includes('48.857')).toBe(false);
  });

  test('a GIF has the width, the rate and the length that were asked for, and loops', async () => {
    const { output } = await convert(CLIP, 'gif', { width: 80, framesPerSecond: 12, trimStart: 0.5 });
    const { width, height, loop, delay } = await sharp(output).metadata();
    expect({ width, height, loop, ms: delay.reduce((sum, ms) => sum + ms) }).toEqual({
      width: 80,
      height: 48,
      loop: 0,
      ms: 3500,
    });
    expect(await colourRuns(output)).toBe('6 red, 12 green, 12 blue, 12 yellow');
  });

  test('every frame of a GIF of many colours is close to the video, across its runs', async () => {
    const moving = await made(
      'moving.mp4',
      '-f lavfi -i gradients=96x64:r=5:d=5:speed=0.02:seed=1:n=3 -pix_fmt yuv420p -f mp4',
    );
    const { output } = await convert(moving, 'gif', { framesPerSecond: 5 });
    const shown = await sharp(output, { animated: true }).flatten().raw().toBuffer();
    const meant = await ffmpeg('-i input -pix_fmt rgb24 -f rawvideo output', moving);
    expect(shown).toHaveLength(meant.length);
    expect(shown.filter((value, at) => Math.abs(value - meant[at]) > 32)).toHaveLength(0);
  });

  test('a picture that starts after its sound still has a first frame', async () => {
    const late = await made('late.mp4', '-itsoffset 0.5 -i input -i input -map 0:v -map 1:a -c copy -f mp4');
    expect((await convert(late, 'frames')).picture).toMatchObject({ codec_name: 'mjpeg', width: 160 });
  });

  test.each(['rotated.mov', 'wide-pixels.avi'])(
    'frames of %s are those on screen at each time',
    async (name) => {
      const shown = async (options: object) => {
        const { outputs } = await convert(fixture(name), 'frames', options);
        return Promise.all(
          outputs.map(async (path) => nameOf([...(await sharp(path).raw().toBuffer()).subarray(-3)])),
        );
      };
      expect(await shown({ frameEvery: 1 })).toEqual(['red', 'green', 'blue', 'yellow']);
      expect(await shown({ frameAt: 1.99 })).toEqual(['green']);
      expect(await shown({ frameAt: 4 })).toEqual(['yellow']);
      expect((await app.convert(fixture(name), 'frames', { frameAt: 9 })).error).toMatch(/only 4.* s long/);
    },
  );
});

describe('compressing', () => {
  let busy: string;
  beforeAll(async () => {
    busy = await made(
      'busy.avi',
      '-f lavfi -i testsrc2=480x270:60:d=3 -f lavfi -i sine=d=3 -q:v 2 -c:a pcm_s16le -f avi',
    );
  });

  test('a preset halves 60 frames a second', async () => {
    const { output, picture } = await convert(busy, 'mp4', { compressPreset: 'small' });
    expect(picture.nb_frames).toBe('90');
    expect(statSync(output).size).toBeLessThan(statSync(busy).size / 4);
  });

  test.each([200, 30])('a named size of %d KB is used and not passed', async (targetKB) => {
    const { output, sounds } = await convert(busy, 'mp4', { targetKB });
    expect(sounds).toHaveLength(1);
    expect(statSync(output).size).toBeLessThanOrEqual(targetKB * 1000);
    expect(statSync(output).size).toBeGreaterThan(targetKB * 600);
  });

  test('a size out of reach gives the smallest result, and says so', async () => {
    const { warnings } = await convert(
      await made('long.avi', '-i input -f lavfi -i anoisesrc=d=16:r=8000 -map 0:v -map 1 -c:a pcm_u8 -f avi'),
      'mp4',
      { targetKB: 10 },
    );
    expect(warnings.join()).toMatch(/over 10 KB/);
  });

  test('a tiny video never grows', async () => {
    const { output } = await convert(CLIP, 'mp4', { compressPreset: 'high' });
    expect(statSync(output).size).toBeLessThanOrEqual(statSync(CLIP).size);
  });
});

describe('bad input', () => {
  test('a codec without a decoder is named, and nothing is written', async () => {
    const before = filesUnder(app.outputFolder);
    for (const target of ['mp4', 'gif'])
      expect((await app.convert(fixture('unknown-codec.mkv'), target)).error).toBe(
        'This phone cannot decode H.266 (VVC)',
      );
    expect(filesUnder(app.outputFolder)).toEqual(before);
  });

  test('a file that is cut short is refused, in every container', async () => {
    const cut = [
      'clip.mp4',
      'rotated.mov',
      'two-sounds.mkv',
      'streamed.webm',
      'wide-pixels.avi',
      'clip.flv',
    ].map((name) => {
      const whole = readFileSync(fixture(name));
      return app.write(`cut-${name}`, whole.subarray(0, whole.length * 0.62));
    });
    for (const { source, error } of await app.convertAll(cut, 'mp4'))
      expect(error, source).toMatch(/is cut short/);
  });

  test('a file with a hole in it is never a clean success', async () => {
    const silent = await made('silent.mkv', '-stream_loop 9 -i input -an -c copy -f matroska');
    const holed = [
      silent,
      ...['clip.mp4', 'two-sounds.mkv', 'streamed.webm', 'wide-pixels.avi', 'clip.flv'].map(fixture),
    ].map((path) => {
      const bytes = readFileSync(path);
      return app.write(
        `holed-${basename(path)}`,
        bytes.fill(0, Math.round(bytes.length * 0.45), Math.round(bytes.length * 0.55)),
      );
    });
    for (const { source, error, warnings } of await app.convertAll(holed, 'mp4'))
      expect.soft(error ?? warnings.join(), source).toMatch(/damaged/);
  });
});

test('the probe passes every container, codec and picture target', async () => {
  const check = (direction: 'read' | 'write') => (format: string) =>
    app.phone.engine.probe({ domain: 'video', direction, format });
  for (const format of Object.keys({ ...video.inputs, ...video.codecs }))
    await expect(check('read')(format), format).resolves.toBeUndefined();
  for (const format of ['mp4', 'mov', '3gp', 'gif', 'frames'])
    await expect(check('write')(format), format).resolves.toBeUndefined();
});
