/** Where H.264's and HEVC's configuration records give the size of a unit's length, less one, in two bits. */
const LENGTH_SIZE_AT = { avc: 4, hevc: 21 };

/**
 * A copy decodes nothing, so this is how it notices damage: a packet is a row of units, each after its length, and
 * bytes that were overwritten do not add up.
 */
export function nalCheckFor({ codec, description }: VideoDecoderConfig): (packet: Uint8Array) => boolean {
  if (!(description instanceof Uint8Array)) return () => true;
  const lengthBytes =
    ((description[LENGTH_SIZE_AT[codec.startsWith('avc') ? 'avc' : 'hevc']] ?? 0) & 0b11) + 1;

  return (packet) => {
    let [at, units] = [0, 0];
    while (at + lengthBytes <= packet.length) {
      const length = packet.subarray(at, at + lengthBytes).reduce((value, byte) => value * 256 + byte, 0);
      // Some cameras pad a packet with zeros.
      if (length === 0) return units > 0;
      at += lengthBytes + length;
      units += 1;
    }
    return at <= packet.length;
  };
}
