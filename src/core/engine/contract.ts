import type { LocalFile } from '../device/files';
import type { Domain } from '../formats/catalogue';
import type { Input, Order } from '../formats/types';
import type { Problem } from '../problems';

export interface Track {
  kind: 'video' | 'audio';
  /** The name that people know, such as "H.264". */
  codec: string;
  bitrateKbps?: number;
  channels?: number;
  sampleRateHz?: number;
  framesPerSecond?: number;
  hdr?: boolean;
}

/** What a file is, by its content. */
export interface Inspection {
  domain: Domain;
  format: string;
  hasLocation?: boolean;
  /** As displayed: after rotation. */
  width?: number;
  height?: number;
  hasAlpha?: boolean;
  /** Of an animation. */
  frames?: number;
  pages?: number;
  entries?: number;
  /** Its place in an archive's set of volumes, from 1. */
  volume?: number | undefined;
  durationSec?: number;
  tracks?: Track[];
}

export type PreviewRequest =
  /** The picture, a cover, the first page or an early frame, inside a square of `size` pixels. */
  | { kind: 'picture'; size: number }
  | { kind: 'frames'; size: number; times: number[] }
  /** Pages count from 1. */
  | { kind: 'pages'; size: number; pages: number[] }
  | { kind: 'waveform'; bars: number }
  /** Times are in seconds. */
  | { kind: 'sound'; start: number; end: number };

/** Empty where a file has nothing of the kind to show. */
export interface Preview {
  /** sRGB data URLs. */
  images?: string[];
  /** From 0 to 1. */
  peaks?: number[];
  /** A data URL that any player takes. */
  sound?: string;
}

/** One item: its inputs join, in order, into its outputs. */
export interface ConvertRequest extends Order {
  domain: Domain;
}

/** What an output must be found to have when it is inspected afresh. Take the values from the input. */
export interface Expectation extends Partial<
  Pick<Inspection, 'format' | 'width' | 'height' | 'frames' | 'pages' | 'entries' | 'durationSec'>
> {
  videoTracks?: number;
  audioTracks?: number;
}

export interface OutputDescription {
  /** Replaces the first source's name, without an extension. */
  stem?: string;
  /** Tells one of many outputs from the others, such as "-003". */
  suffix?: string;
  /** `null` for plain text, which has no structure to check. */
  expect: Expectation | null;
}

export interface Converted {
  /** Closed temporary files, which the caller must publish or remove. */
  outputs: (OutputDescription & { uri: string; size: number })[];
  warnings: Problem[];
}

export interface ConvertControl {
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** One trial: decoding a bundled sample of an input format or codec, or encoding to a target. */
export interface ProbeCheck {
  domain: Domain;
  direction: 'read' | 'write';
  format: string;
}

/** Each call rejects with a `Failure`. */
export interface Engine {
  inspect(file: LocalFile, signal?: AbortSignal): Promise<Inspection>;
  preview(input: Input, request: PreviewRequest, signal?: AbortSignal): Promise<Preview>;
  convert(request: ConvertRequest, control: ConvertControl): Promise<Converted>;
  probe(check: ProbeCheck): Promise<void>;
}
