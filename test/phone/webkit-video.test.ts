import { expect, test } from 'vitest';
import { openWebKitView } from '../../dev/convert/webkit-view';
import { video } from '../../src/core/formats/video';
import { testPhone } from '../support/phone';
import { beepAt, colourRuns, cornersOf, ffmpeg, nameOf, probe } from '../video/judge';

const webkit = testPhone(() => ({ openView: openWebKitView }));

test('in WebKit the probe passes every video codec and picture target', async () => {
  const checks = [
    ...Object.keys(video.codecs).map((format) => ({ direction: 'read', format })),
    ...['mp4', 'gif', 'frames'].map((format) => ({ direction: 'write', format })),
  ];
  for (const check of checks)
    await expect
      .soft(webkit.phone.engine.probe({ domain: 'video', ...check }).catch(String))
      .resolves.toBeUndefined();
});

test('in WebKit a rotated video is trimmed and resized', async () => {
  const options = { trimStart: 1.5, trimEnd: 3.2, height: 80 };
  const {
    outputs: [output],
    error,
  } = await webkit.convert('test/fixtures/video/rotated.mov', 'mp4', options);
  expect(error).toBeNull();
  expect((await probe(output)).picture).toMatchObject({ codec_name: 'h264', width: 80, height: 48 });
  expect(await colourRuns(output, 'bottomLeft')).toBe('5 green, 10 blue, 2 yellow');
  expect(await beepAt(output)).toBeCloseTo(0.5, 1.6);
});

test('in WebKit the frames that FFmpeg decodes keep their picture', async () => {
  const avi = await ffmpeg(
    '-i input -an -vf scale=320:240,noise=alls=9 -c:v mpeg4 -f avi output',
    'test/fixtures/video/clip.mp4',
  );
  const { outputs } = await webkit.convert(webkit.write('old.avi', avi), 'mp4');
  // WebKitGTK labels every picture BT.709, which shifts these a little.
  const colours = (await cornersOf(outputs[0])).map(({ bottomRight }) => nameOf(bottomRight, 45));
  expect([...new Set(colours)]).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('in WebKit HDR does not come out washed out', async () => {
  const { outputs, error } = await webkit.convert('test/fixtures/video/hdr.mov', '3gp');
  expect(error).toBeNull();
  const [red, green] = (await cornersOf(outputs[0]))[0].bottomRight;
  expect(green / red).toBeLessThan(0.22);
});
