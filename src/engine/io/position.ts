const DEGREES = String.raw`\d{1,3}(?:[.,]\d{3}|\W{1,2} ?\d{1,2}\W)`;

/** "Lat: 48.858", ISO 6709, "48°51'30"N 2°17'40"E", "N48.858 E2.294", and a link to a map. */
const SPELLINGS = [
  String.raw`(?:\blat|latitude|\bgps|\bgeo|\bcoordinates|\blocation)\W{1,5}(?:[NS] ?)?${DEGREES}`,
  String.raw`[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3}`,
  String.raw`\b${DEGREES}[^a-z]{0,15}[NS]\W{1,3}${DEGREES}[^a-z]{0,15}[EW]\b`,
  String.raw`\b[NS]\W?${DEGREES}[^a-z]{0,15}[EW]\W?${DEGREES}`,
  String.raw`(?:[?&](?:q|ll|query|mlat)=|/@)-?\d\d?\.\d{3}`,
];
const POSITION = new RegExp(SPELLINGS.join('|'), 'i');

/** Whether a caption or a comment holds coordinates, as camera apps write there. The NULs are those of UTF-16. */
export const statesPosition = (text: string): boolean => POSITION.test(text.replaceAll('\0', ''));
