import type { MetadataTags } from 'mediabunny';
import { type Options, removesLocation } from '../../core/formats/options';
import { notesPosition } from '../ffmpeg/tags';
import type { Movie } from './movie';

export const LOCATION_BOX = '©xyz';

/** MP4's clock starts in 1904, and a camera that was never set says 1970. */
const isRealDate = (date: Date) => date.getTime() > 0;

/** AVI writes "2005-08-17 11:42:43", without a zone. Read as UTC, those digits are what the output shows. */
const dateOf = (text = '') => new Date(text.replace(/ ([\d:]{8})$/, 'T$1Z'));

/** Only tags that are named here are kept, so a location cannot pass under a name that we do not know. */
export function tagsToKeep({ probed }: Movie, options: Options): MetadataTags {
  const tags = new Map(
    Object.entries(probed.format?.tags ?? {})
      .filter((tag) => !(removesLocation(options) && notesPosition(tag)))
      .map(([name, value]) => [name.toLowerCase(), value]),
  );
  const tag = (name: string, appleName = name) =>
    tags.get(`com.apple.quicktime.${appleName}`) ?? tags.get(name);

  return {
    title: tag('title'),
    artist: tag('artist'),
    album: tag('album'),
    genre: tag('genre'),
    comment: tag('comment'),
    description: tag('description'),
    // Without `null`, the time of the conversion would pass for the time of the capture.
    creationTime: [dateOf(tags.get('creation_time'))].find(isRealDate) ?? null,
    raw: {
      '©day': tag('date', 'creationdate') ?? null,
      '©mak': tag('make') ?? null,
      '©mod': tag('model') ?? null,
      '©cpy': tag('copyright') ?? null,
      [LOCATION_BOX]: removesLocation(options) ? null : (tag('location', 'location.iso6709') ?? null),
    },
  };
}
