import type { LogLine } from './log';

/** What FFmpeg tells in no other way than by these words. A test finds each in the core that ships. */
export const SIGNS = {
  lengthEstimated: ['Estimating duration from bitrate'],
  /** A WAV that was written to a pipe, and so could not be given its length. */
  lengthUnstated: ['Ignoring maximum wav data size'],
  endsInsideHeader: ['moov atom not found', 'End of file', 'ended prematurely'],
  endsInsidePacket: ['Packet corrupt', 'partial file', 'ended prematurely'],
  checksumFails: ['CRC mismatch'],
  noDecoder: ['not found for input stream'],
  corrupt: ['corrupt input packet', 'corrupt decoded frame'],
} as const;

export const says = (log: LogLine[], sign: keyof typeof SIGNS): boolean =>
  log.some(({ text }) => SIGNS[sign].some((words) => text.includes(words)));

const VIDEO_DEMUXER = /^(matroska|mov,|avi|flv$)/;

/** Decoders also complain of harmless things, such as references from before a seek. Demuxers do not. */
export const tellsOfDamage = (log: LogLine[]): boolean =>
  says(log, 'corrupt') || log.some(({ level, from }) => level === 'error' && VIDEO_DEMUXER.test(from));
