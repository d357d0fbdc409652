import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { video } from '../../src/core/formats/video';
import { filesUnder } from '../support/phone';
import { CLIP, fixture, videoPhone, WHOLE } from './clips';
import { beepAt, colourRuns, cornersOf, ffmpeg, probe } from './judge';

vi.stubEnv('ENGINE_LOG', '1');
const { app, made, convert } = videoPhone();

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
    const packets = String(await ffmpeg('-i input -map 0:a:0 -c copy -f framecrc output', output));
    const samples = packets.match(/^0,.*/gm).map((line) => Number(line.split(',')[3]));
    expect(new Set(samples)).toEqual(new Set([1024]));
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
    const { output } = await convert(app.write('joined', flv), 'mov', { trimStart: 1.5 });
    expect(await colourRuns(output)).toBe('5 green, 10 blue, 10 yellow');
  });

  async function fromEdited(start: number, ms: number, flags = '') {
    const line = `-i input -an -c:v libx264 -b_strategy 0 -sc_threshold 0${flags} -video_track_timescale 1000`;
    const trimmed = await ffmpeg(`${line} -f mp4 output`, CLIP);
    const editAt = trimmed.lastIndexOf('elst') + 12;
    trimmed.writeUInt32BE(ms, editAt);
    trimmed.writeUInt32BE(trimmed.readUInt32BE(editAt + 4) + 1000 * start, editAt + 4);
    return (await convert(app.write('trimmed.mp4', trimmed), 'mov')).output;
  }

  test.each([
    [0, 1500, '10 red, 5 green'],
    [2.5, 1500, '5 blue, 10 yellow'],
    [0.1, 3900, WHOLE.replace('10', '9')],
  ])('frames that an edit list hides are not in the file (from %d s)', async (start, ms, frames) => {
    const output = await fromEdited(start, ms);
    expect(await cornersOf(output)).toHaveLength(ms / 100);
    expect(await colourRuns(output)).toBe(frames);
  });

  test('HDR is not given up for a hidden last frame', async () => {
    const output = await fromEdited(0, 1500, ' -color_trc arib-std-b67');
    expect((await probe(output)).picture.color_transfer).toBe('arib-std-b67');
  });

  test.each([
    ['matroska', 'the platform, at times that overlap'],
    ['mp4', 'the platform, since a copy would not play'],
    ['flv', 'FFmpeg'],
  ])('H.264 in %s that changes shape is decoded by %s, whole and unstretched', async (container) => {
    const part = (options: string) => ffmpeg(`-i input -an -c:v libx264 ${options} -f mpegts output`, CLIP);
    const offset = container === 'mp4' ? 2.2 : 2;
    const parts = [
      await part('-t 2'),
      await part(`-ss 2 -vf scale=96:160,setsar=1 -output_ts_offset ${offset}`),
    ];
    const turning = await ffmpeg(`-i input -c copy -f ${container} output`, Buffer.concat(parts));
    const { output, warnings } = await convert(app.write('turning', turning), 'mov');
    expect(warnings).toEqual([]);
    expect(await colourRuns(output, 'middle')).toBe(WHOLE);
    expect(await colourRuns(output)).toBe('10 red, 10 green, 20 black');
  });

  test('an AVI with B-frames keeps its last frames', async () => {
    const { output } = await convert(await made('reordered.avi', '-i input -an -c:v libx264 -f avi'), 'mp4');
    expect(await colourRuns(output)).toBe(WHOLE);
  });

  test.each(['libx264', 'mpeg4'])(
    'a long video from %s has each frame once, across its stretches',
    async (codec) => {
      const long = await made('long.mkv', `-stream_loop 2 -i input -an -c:v ${codec} -g 7 -bf 2 -f matroska`);
      const { output, picture } = await convert(long, 'mp4', { trimStart: 1.1 });
      expect(await colourRuns(output)).toBe(`9 green, 10 blue, 10 yellow, ${WHOLE}, ${WHOLE}`);
      expect(picture).toMatchObject({ r_frame_rate: '10/1', duration: '10.900000' });
    },
  );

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

  test('a file whose index disagrees with its length, or lists no track, is called damaged', async () => {
    const [short, bare] = [0, 1].map(() => readFileSync(CLIP));
    for (const at of [short.indexOf('stsz'), short.lastIndexOf('stsz')]) short.writeUInt32BE(12, at + 12);
    for (const at of [bare.indexOf('trak'), bare.lastIndexOf('trak')]) bare.write('free', at);
    for (const file of [short, bare])
      expect((await app.convert(app.write('index.mp4', file), 'mov')).error).toMatch(/damaged/);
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

test('the probe passes every container, codec and picture target, without complaining of any', async () => {
  const printed = vi.spyOn(console, 'error');
  const check = (direction: 'read' | 'write') => (format: string) =>
    app.phone.engine.probe({ domain: 'video', direction, format });
  for (const format of Object.keys({ ...video.inputs, ...video.codecs }))
    await expect(check('read')(format), format).resolves.toBeUndefined();
  for (const format of ['mp4', 'mov', '3gp', 'gif', 'frames'])
    await expect(check('write')(format), format).resolves.toBeUndefined();
  expect(printed.mock.calls.join()).not.toMatch(/codec/);
});
