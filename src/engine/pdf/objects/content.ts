import { textAt } from '../../io/bytes';
import { unpacked } from './filters';
import type { Dict } from './values';

const REGULAR = String.raw`[^\0\t\n\f\r /[\]()<>{}%]`;
const IN_STRING = String.raw`\\[^]|[^\\()]`;
const NAME = new RegExp(`/${REGULAR}*`, 'g');
/** Strings, comments and inline pictures are taken whole, so that nothing inside them passes for an operator. */
const TOKEN = new RegExp(
  String.raw`\((?:${IN_STRING}|\((?:${IN_STRING})*\))*\)|%.*|ID\s[^]*?\sEI\b|/?${REGULAR}+`,
  'g',
);

/** The drawing instructions of a page or a form, or nothing where they cannot be read. */
export function contentOf(holder: Dict): string | undefined {
  const parts = (holder.data ? [holder] : holder.dicts('Contents')).map(unpacked);
  return parts.every((part) => !!part) ? parts.map((part) => textAt(part)).join('\n') : undefined;
}

export const tokensIn = (content: string): Iterable<RegExpExecArray> => content.matchAll(TOKEN);

export const nameOf = (token: string): string =>
  token.slice(1).replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

export const namesIn = (content: string): string[] => [...new Set(content.match(NAME))].map(nameOf);
