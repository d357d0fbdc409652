import type { LogLine } from './log';

/** What FFmpeg tells in no other way than by these words. A test finds each in the core that ships. */
export const SIGNS = {
  lengthEstimated: ['Estimating duration from bitrate'],
  /** A WAV that was written to a pipe, and so could not be given its length. */
  lengthUnstated: ['Ignoring maximum wav data size'],
  endsInsideHeader: ['moov atom not found', 'End of file', 'ended prematurely'],
  endsInsidePacket: ['Packet corrupt', 'partial file', 'ended prematurely'],
  checksumFails: ['CRC mismatch'],
} as const;

export const says = (log: LogLine[], sign: keyof typeof SIGNS): boolean =>
  log.some(({ text }) => SIGNS[sign].some((words) => text.includes(words)));
