// What FFmpeg's log says about a file.
import type { LogLine } from '../ffmpeg/log';

const NO_DECODER = /^Decoder .*not found/;
const CUT_MID_PACKET = /ended prematurely|Packet corrupt/;
const DAMAGE = /corrupt|^Error while decoding/;
const DEMUXER = /^(matroska|mov,|avi|flv$)/;

export const tellsOfNoDecoder = ({ text }: LogLine): boolean => NO_DECODER.test(text);

export const tellsOfCut = ({ text }: LogLine): boolean => CUT_MID_PACKET.test(text);

/** Decoders also complain of harmless things, such as references from before a seek. Demuxers do not. */
export const tellsOfDamage = ({ level, from, text }: LogLine): boolean =>
  from === '' ? DAMAGE.test(text) : level === 'error' && DEMUXER.test(from);
