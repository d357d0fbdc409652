import { readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { CLIP, fixture, videoPhone, WHOLE } from './clips';
import { beepAt, colourRuns, ffmpeg, nameOf } from './judge';

const { app, made, convert } = videoPhone();

describe('tools', () => {
  test.each([
    ['clip.mp4', 1.5, 3.2, '5 green, 10 blue, 2 yellow'],
    ['clip.mp4', 0, 2.3, '10 red, 10 green, 3 blue'],
    ['clip.mp4', 2, 60, '10 blue, 10 yellow'],
    ['clip.mp4', 0.04, 60, WHOLE],
    ['wide-pixels.avi', 1.9, 3, '1 green, 10 blue'],
  ])('%s from %d to %d holds those frames and no others', async (name, trimStart, trimEnd, frames) => {
    const { output, picture, sounds } = await convert(fixture(name), 'mp4', { trimStart, trimEnd });
    expect(await colourRuns(output)).toBe(frames);
    const played = await ffmpeg(
      '-i input -vf scale=1:1,format=gray -fps_mode passthrough -enc_time_base -1 -f rawvideo output',
      output,
    );
    expect(played).toHaveLength(Number(picture.nb_frames));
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

  test('what stands still in a GIF is stored once, and dithered', async () => {
    const still = await made(
      'still.mp4',
      '-f lavfi -i haldclutsrc=4,trim=end_frame=1,loop=49:1 -qp 0 -pix_fmt yuv420p -f mp4',
    );
    const [short, long] = [await convert(still, 'gif', { trimEnd: 0.1 }), await convert(still, 'gif')];
    expect(statSync(long.output).size - statSync(short.output).size).toBeLessThan(23 * 1000);
    // Without dithering, the mean of a few pixels is as far off as each of them.
    const means = (path: string) =>
      ffmpeg('-i input -frames 1 -vf format=rgb24,scale=8:8:flags=area -f rawvideo output', path);
    const [shown, meant] = [await means(long.output), await means(still)];
    expect(Math.max(...shown.map((value, at) => Math.abs(value - meant[at])))).toBeLessThan(8);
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
