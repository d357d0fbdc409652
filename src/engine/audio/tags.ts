// Tags are copied from a list of known ones, since any other can hold a location. The names are FFmpeg's.
import type { AudioTarget } from '../../core/formats/audio';
import { type Options, removesLocation } from '../../core/formats/options';
import type { Probed, Tags } from '../ffmpeg/probed';
import { notesPosition } from '../ffmpeg/tags';
import type { Sound } from './sound';

// prettier-ignore
const HELD_BY_ALL = [
  'title', 'artist', 'album', 'album_artist', 'composer', 'genre', 'date', 'track', 'disc', 'comment', 'copyright',
  'lyrics', 'grouping', 'compilation', 'description', 'creation_time',
];
/** FFmpeg writes none of these into an M4A. */
const OTHERS =
  /^(?:performer|conductor|publisher|label|t?bpm|tkey|initialkey|isrc|tsrc|(?:title|artist|album)-?sort|sort_\w+|replaygain_(?:track|album)_(?:gain|peak)|musicbrainz[\w ]+id)$/;
const M4A_TARGETS: AudioTarget[] = ['aac', 'alac'];

/** Other spellings. ID3 and MP4 add a language to some names. */
const SPELLINGS: [RegExp, string][] = [
  [/^(?:lyrics-.*|unsyncedlyrics)$/, 'lyrics'],
  [/^(?:location-\w+|com\.apple\.quicktime\.location\.iso6709)$/, 'location'],
  [/^album artist$/, 'album_artist'],
  [/^year$/, 'date'],
  [/^total(track|disc)s$/, '$1total'],
];

const usualName = (name: string) =>
  SPELLINGS.reduce((spelled, [pattern, usual]) => spelled.replace(pattern, usual), name.toLowerCase());

function tagsOf(probed: Probed, { container, stream }: Sound): Tags {
  // Ogg keeps its tags on the stream. Elsewhere a stream's tags describe the track, not the recording.
  const found = Object.entries((container === 'ogg' ? stream.tags : probed.format?.tags) ?? {});
  const tags = Object.fromEntries(found.map(([name, value]) => [usualName(name), value]));
  for (const name of ['track', 'disc']) {
    const [number, total] = [tags[name], tags[`${name}total`]];
    if (number && total && !number.includes('/')) tags[name] = `${number}/${total}`;
  }
  return tags;
}

/** The tags to write, and the names of those that the target cannot hold. */
export function tagsFor(probed: Probed, sound: Sound, target: AudioTarget, options: Options) {
  const all = Object.entries(tagsOf(probed, sound)).filter(
    (tag) => !(removesLocation(options) && notesPosition(tag)),
  );
  const names = [...HELD_BY_ALL, ...(removesLocation(options) ? [] : ['location'])];
  const common = all.filter(([name]) => names.includes(name));
  const others = all
    .filter(([name]) => OTHERS.test(name))
    .map(([name, value]): [string, string] => [name.toUpperCase(), value]);
  return M4A_TARGETS.includes(target)
    ? { kept: common, dropped: others.map(([name]) => name) }
    : { kept: [...common, ...others], dropped: [] };
}
