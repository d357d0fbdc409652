import type { Probed } from './probed';
import { statesPosition } from '../io/position';

/** Android writes "location", Apple "com.apple.quicktime.location.ISO6709", and some recorders "GPS...". */
const NAMES_A_PLACE = /location|gps|latitude|longitude|xyz/i;
/** XMP travels whole inside one tag. */
const XMP_PLACE = /GPS(?:Latitude|Longitude|Coordinates)/;

export const notesPosition = ([name, value]: [string, string]): boolean =>
  /comment|description/i.test(name) && statesPosition(value);

export function hasLocation({ format, streams }: Probed): boolean {
  return [format, ...streams]
    .flatMap((owner) => Object.entries(owner?.tags ?? {}))
    .some(
      ([name, value]) =>
        NAMES_A_PLACE.test(name) ||
        notesPosition([name, value]) ||
        (/xmp/i.test(name) && XMP_PLACE.test(value)),
    );
}
