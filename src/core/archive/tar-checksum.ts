export const TAR_BLOCK_BYTES = 512;

const CHECKSUM = { start: 148, end: 156 };
const SPACE = 0x20;

/** The oldest tars have no signature, so the checksum decides. Some writers added the bytes up as signed. */
export function isTarHeader(block: Uint8Array): boolean {
  if (block.length < TAR_BLOCK_BYTES) return false;
  const digits = /^ *([0-7]+)[ \0]/.exec(
    String.fromCharCode(...block.subarray(CHECKSUM.start, CHECKSUM.end), 0),
  );
  let [unsigned, signed] = [0, 0];
  for (let at = 0; at < TAR_BLOCK_BYTES; at += 1) {
    const byte = at >= CHECKSUM.start && at < CHECKSUM.end ? SPACE : (block[at] ?? 0);
    unsigned += byte;
    signed += (byte << 24) >> 24;
  }
  return [unsigned, signed].includes(parseInt(digits?.[1] ?? '', 8));
}
