import { toUtf8 } from '../bytes';

/** What APFS and Android's file systems allow for one name. */
const MAX_NAME_BYTES = 255;
const EXTENSION = /(?:\.tar)?\.([a-z0-9]{1,8})$/i;
/** Separators, what Android's shared storage refuses, controls, direction overrides and broken characters. */
const UNSAFE = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export const extensionOf = (name: string): string => EXTENSION.exec(name)?.[1]?.toLowerCase() ?? '';

export const stemOf = (name: string): string => name.replace(EXTENSION, '');

export interface NameParts {
  stem: string;
  /** Follows the stem, and survives when a long stem is cut. */
  suffix?: string;
  extension: string;
}

/** A name that every file system takes and no file browser hides. `copy` 2 and later add " (2)". */
export function safeName({ stem, suffix = '', extension }: NameParts, copy = 1): string {
  const ending = `${suffix}${copy > 1 ? ` (${copy})` : ''}.${extension}`.replace(UNSAFE, '_');
  const cleaned =
    stem
      .normalize('NFC')
      .replace(UNSAFE, '_')
      .replace(/^[.\s]+/, '')
      .trimEnd() || '_';
  let room = MAX_NAME_BYTES - toUtf8(ending).length;
  let kept = '';
  for (const character of cleaned) {
    room -= toUtf8(character).length;
    if (room < 0) break;
    kept += character;
  }
  return kept + ending;
}

/** "-03", for one of `count` outputs: padded, so that a file browser lists them in order. */
export const numberSuffix = (number: number, count: number, fewestDigits = 1): string =>
  `-${String(number).padStart(Math.max(fewestDigits, String(count).length), '0')}`;
