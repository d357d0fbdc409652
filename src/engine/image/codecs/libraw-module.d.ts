/** The module behind the package's class, which would start a worker of its own from an address that we lack. */
declare module 'libraw-wasm/dist/libraw.js' {
  import type { LibRawSettings, Metadata, RawImageData, ThumbnailImageData } from 'libraw-wasm';

  /** The binding ignores a curve that has fewer than six numbers. */
  export type Settings = Omit<LibRawSettings, 'gamm'> & { gamm?: number[] };

  export interface LibRaw {
    open(bytes: Uint8Array, settings: Settings): void;
    metadata(full: boolean): Metadata;
    imageData(): RawImageData | undefined;
    thumbnailData(): ThumbnailImageData | undefined;
    delete(): void;
  }

  export default function start(setting: object): Promise<{ LibRaw: new () => LibRaw }>;
}
