import { readFileSync } from 'node:fs';
import exifr from 'exifr';
import { parseFile } from 'music-metadata';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { audioTargets } from '../../src/core/formats/audio';
import { plainFfmpeg } from './judges';
import { wavOf } from './sounds';

const TAGS = {
  title: '-i "Café" 夜; a=b #1 \\',
  artist: 'Мы',
  album: 'Album',
  album_artist: 'Many',
  track: '3/12',
  date: '2021',
};
const LOCATION = '+48.8584+002.2945/';
/** It has a location of its own. */
const PHOTO = readFileSync('test/fixtures/image/photo.jpg');

const metadata = (tags: object) => Object.entries(tags).flatMap((tag) => ['-metadata', tag.join('=')]);

export function sleeveCases({ convert, write }) {
  let tagged: string;
  beforeAll(async () => {
    const command = '-i in -i cover -map 0 -map 1 -c:v copy -disposition:v attached_pic -f flac'.split(' ');
    const tags = metadata({ ...TAGS, location: LOCATION, recorded_at: 'Champ de Mars' });
    tagged = write('tagged.flac', await plainFfmpeg([...command, ...tags], { in: wavOf({}), cover: PHOTO }));
  });

  test.concurrent.each(Object.keys(audioTargets))(
    '%s keeps length, tags and cover, and no location',
    async (target) => {
      const { outputs, warnings } = await convert(tagged, target);
      expect(warnings).toEqual([]);
      const { common, format, native } = await parseFile(outputs[0], { duration: true });
      expect(format.numberOfChannels).toBe(2);
      expect(format.duration).toBeCloseTo(1.02, 1);
      const { title, artist, album } = TAGS;
      expect(common).toMatchObject({
        title,
        artist,
        album,
        albumartist: 'Many',
        track: { no: 3, of: 12 },
        year: 2021,
      });

      const cover = Buffer.from(common.picture[0].data);
      expect((await sharp(cover).raw().toBuffer()).equals(await sharp(PHOTO).raw().toBuffer())).toBe(true);
      expect(await exifr.gps(cover)).toBeUndefined();
      expect(
        Object.values(native)
          .flat()
          .map(({ id }) => id)
          .join(),
      ).not.toMatch(/location|recorded/i);
      expect(readFileSync(outputs[0], 'latin1')).not.toMatch(/48\.8584|Champ|loci/);
    },
  );

  test('accents in the Latin-1 of ID3v1 and of a WAV’s list are kept', async () => {
    const title = Buffer.from('Café!', 'latin1');
    const wav = await plainFfmpeg('-i in -metadata title=Cafe! -f wav', { in: wavOf({}) });
    title.copy(wav, wav.indexOf('Cafe!'));
    const mp3 = await plainFfmpeg('-i in -id3v2_version 0 -f mp3', { in: wavOf({}) });
    for (const file of [wav, Buffer.concat([mp3, Buffer.from('TAG'), title], mp3.length + 128)]) {
      const { outputs } = await convert(write('old', file), 'flac');
      expect((await parseFile(outputs[0])).common.title).toBe('Café!');
    }
  });

  test('the location stays when the user keeps it', async () => {
    const { outputs } = await convert(tagged, 'opus', { stripLocation: false });
    expect(readFileSync(outputs[0], 'latin1')).toContain(LOCATION);
  });

  test('chapters follow a trim, and what a target cannot hold is named', async () => {
    const chapter = (title: string, i: number) =>
      `[CHAPTER]\nTIMEBASE=1/1\nSTART=${i}\nEND=${i + 1}\ntitle=${title}\n`;
    const book = await plainFfmpeg(
      '-i in -i cover -i list -map 0 -map 1 -map 1 -c:v copy -metadata publisher=Us -f mp3',
      {
        in: wavOf({ seconds: 3, rate: 8000 }),
        cover: PHOTO,
        list: `;FFMETADATA1\n${['One', 'Two', 'Three'].map(chapter).join('')}`,
      },
    );
    const path = write('book.mp3', book);

    const { outputs, warnings } = await convert(path, 'aac', { trimStart: 1.5 });
    expect(warnings).toEqual(['These tags could not be kept in AAC: PUBLISHER.']);
    const listed = String(await plainFfmpeg('-i in -f ffmetadata', { in: readFileSync(outputs[0]) }));
    const chapters = [...listed.matchAll(/TIMEBASE=1\/(\d+)\nSTART=(\d+)\nEND=\d+\ntitle=(.*)/g)];
    expect(chapters.map(([, unit, start, title]) => [start / unit, title])).toEqual([
      [0, 'Two'],
      [0.5, 'Three'],
    ]);

    expect((await convert(path, 'flac')).warnings).toEqual(['The chapters could not be kept in FLAC.']);
    expect((await convert(path, 'vorbis')).warnings).toEqual([
      '1 cover picture could not be kept in Vorbis.',
    ]);
  });
}
