import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesUnder } from '../support/phone';
import { mutantsOf, SAMPLES } from './mutants';

/** A changed size or codec can make a sound file of another kind, which is refused for what it then is. */
const CAUSE =
  /^This [\w ]+ file is (damaged|cut short)|^This is not a kind|over the limit|^This needs about|no sound|is damaged|sensor data|^This phone cannot decode [^[]+$|holds at most|no pictures|method/;

const changed = (name: string, mark: string, offset: number, hex: string) => {
  const bytes = Buffer.from(SAMPLES[name]);
  bytes.write(hex, bytes.indexOf(mark) + offset, 'hex');
  return bytes;
};

export function damageCases({ convert, convertAll, write, outputFolder }) {
  test.each([
    ['png', 'sample.jpg sample.heic sample.gif sample.tiff sample.webp moving.png'],
    ['wav', 'tone.flac tone.m4a tone.ogg tone.amr'],
    ['mp4', 'h264.mp4 vp9.mkv mjpeg.avi'],
    ['zip', 'sample.7z sample.rar sample.tar.xz'],
    ['pdf', 'pages.cbz three-pages.pdf'],
  ])('changed samples become %s, or fail with a cause and leave nothing', async (target, names) => {
    const paths = names
      .split(' ')
      .flatMap((name) => fc.sample(mutantsOf(SAMPLES[name]), 3).map((bytes, at) => write(at + name, bytes)));
    const before = filesUnder(outputFolder).length;
    const reports = await convertAll(paths, target);
    expect(reports.filter(({ error }) => error && !CAUSE.test(error))).toEqual([]);
    expect(filesUnder(outputFolder)).toHaveLength(before + reports.flatMap(({ outputs }) => outputs).length);
  });

  test.each([
    ['WAV', 'makes FFmpeg exit', changed('tone.wav', 'fmt ', 10, '01ff'), 'flac'],
    ['AAC', 'names no codec', changed('tone.m4a', 'stsd', 0, '00'), 'flac'],
    ['MP4', 'has a broken AV1 frame', changed('av1.mp4', 'mdat', 18, 'ff'.repeat(12)), 'mp4'],
    ['PDF', 'has lost a page', changed('three-pages.pdf', ' R]', 1, '30'), 'pdf'],
  ])('%s that %s is damaged', async (format, _, bytes, target) => {
    expect((await convert(write('changed', bytes), target)).error).toBe(
      `This ${format} file is damaged and cannot be read.`,
    );
  });
}
