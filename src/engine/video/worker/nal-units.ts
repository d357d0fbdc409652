// A packet of H.264 or HEVC is a row of units, each after its length.
import { type Bytes, joined, type Parts, textAt } from '../../io/bytes';

interface Syntax {
  /** Where the configuration record gives the size of a length, less one, in two bits. */
  lengthSizeAt: number;
  headerBytes: number;
  /** From a unit's first byte. */
  typeOf(header: number): number;
  /** The types of messages (SEI), which are no part of the picture. */
  messages: number[];
  /** The type that gives the picture's size and coding (SPS). */
  setup: number;
}

const H264: Syntax = {
  lengthSizeAt: 4,
  headerBytes: 1,
  typeOf: (header) => header & 0x1f,
  messages: [6],
  setup: 7,
};
const HEVC: Syntax = {
  lengthSizeAt: 21,
  headerBytes: 2,
  typeOf: (header) => header >> 1,
  messages: [39, 40],
  setup: 33,
};

/** The type of a message that only its maker understands. Camcorders and dashcams write their position in these. */
const PRIVATE_MESSAGE = 5;
/** Decoders read x264's and x265's messages to make up for the faults of old versions. */
const ENCODER_BANNER = /x26[45] (- core|\(build)/;

/** Put in after two zeros, and not counted in a message's length. */
const ESCAPE = 3;

/** One unit can hold many messages, each after its type and its length. */
function messageTypes(escaped: Bytes): number[] {
  const bytes = escaped.filter(
    (byte, at) => byte !== ESCAPE || escaped[at - 1] !== 0 || escaped[at - 2] !== 0,
  );
  const types = [];
  let at = 0;
  function nextNumber() {
    const start = at;
    while (bytes[at] === 0xff) at += 1;
    return 0xff * (at - start) + (bytes[at++] ?? 0);
  }
  while (at < bytes.length - 1) {
    types.push(nextNumber());
    const length = nextNumber();
    at += length;
  }
  return types;
}

export function nalUnitsFor({ codec, description }: VideoDecoderConfig) {
  const { lengthSizeAt, headerBytes, typeOf, messages, setup } = codec.startsWith('avc') ? H264 : HEVC;
  if (!(description instanceof Uint8Array)) return undefined;
  const lengthBytes = ((description[lengthSizeAt] ?? 0) & 0b11) + 1;
  let firstSetups: string | undefined;

  const isPrivate = (unit: Bytes) =>
    messages.includes(typeOf(unit[lengthBytes] ?? 0)) &&
    messageTypes(unit.subarray(lengthBytes + headerBytes)).includes(PRIVATE_MESSAGE) &&
    !ENCODER_BANNER.test(textAt(unit));

  return {
    /** Nothing when the lengths do not add up, which is how a copy notices bytes that were overwritten. */
    split(packet: Uint8Array): Parts | undefined {
      const units: Parts = [];
      let at = 0;
      while (at + lengthBytes <= packet.length) {
        const length = packet.subarray(at, at + lengthBytes).reduce((value, byte) => value * 256 + byte, 0);
        // Some cameras pad a packet with zeros.
        if (length === 0) break;
        units.push(packet.subarray(at, (at += lengthBytes + length)) as Bytes);
      }
      return units.length > 0 && at <= packet.length ? units : undefined;
    },
    /** Whether a packet's units differ in their setup from the track's own and its first packet's. */
    bringNewSetup(units: Parts): boolean {
      const setups = units
        .filter((unit) => typeOf(unit[lengthBytes] ?? 0) === setup)
        .map((unit) => textAt(unit, lengthBytes).replace(/\0+$/, ''));
      const known = (firstSetups ??= textAt(description as Bytes) + setups.join());
      return setups.some((text) => !known.includes(text));
    },
    /** Nothing when there is none to remove. */
    withoutPrivateMessages: (units: Parts): Bytes | undefined =>
      units.some(isPrivate) ? joined(units.filter((unit) => !isPrivate(unit))) : undefined,
  };
}
