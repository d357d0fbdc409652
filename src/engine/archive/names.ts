import { type Bytes, toUtf8 } from '../io/bytes';

const utf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/** No text holds a lone surrogate, so one can stand for a byte. */
const RAW_BYTE = { base: 0xdc00, pattern: /[\udc80-\udcff]/u };

/** A tar does not say how its names are encoded. One that is not UTF-8 keeps its bytes, for `encodeName`. */
export function decodeName(bytes: Uint8Array): string {
  try {
    return utf8.decode(bytes);
  } catch {
    return Array.from(bytes, (byte) => String.fromCharCode(byte < 0x80 ? byte : RAW_BYTE.base + byte)).join(
      '',
    );
  }
}

export function encodeName(name: string): { bytes: Bytes; isUtf8: boolean } {
  if (!RAW_BYTE.pattern.test(name)) return { bytes: toUtf8(name), isUtf8: true };
  const bytesOf = (character: string) =>
    RAW_BYTE.pattern.test(character) ? character.charCodeAt(0) - RAW_BYTE.base : [...toUtf8(character)];
  return { bytes: Uint8Array.from([...name].flatMap(bytesOf)), isUtf8: false };
}
