// The part of gifenc that is used. It ships no types.
declare module 'gifenc' {
  interface FrameOptions {
    /** Also writes what comes between the file's signature and its first frame. */
    first: boolean;
    palette: number[][];
    /** In milliseconds. */
    delay?: number;
    /** With -1, the file says nothing of looping. */
    repeat?: number;
    transparent?: boolean;
    transparentIndex?: number;
    dispose?: number;
  }

  export function GIFEncoder(options: { auto: false }): {
    writeHeader(): void;
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    bytes(): Uint8Array<ArrayBuffer>;
  };
}
