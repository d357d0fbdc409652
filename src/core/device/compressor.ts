import type { ConvertControl } from '../engine/contract';
import type { LocalFile } from './files';

export interface CompressRequest {
  /** In pixels. */
  longSide: number;
  /** Of the picture alone. */
  kbps: number;
  mute: boolean;
}

/** The phone's own video compressor. It reads a file itself, so a large one never crosses the engine link. */
export interface Compressor {
  /** A tiny bundled video with sound, for the probe. */
  sample(): Promise<LocalFile>;
  /** Resolves to a new MP4, which the caller removes. It keeps the location, and may be wrong without an error. */
  compress(file: LocalFile, request: CompressRequest, control: ConvertControl): Promise<string>;
}
