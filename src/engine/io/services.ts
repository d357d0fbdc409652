import { type Excerpt, totalLength } from '../../core/device/excerpt';
import type { Bytes } from './bytes';

/** Where written bytes go: an output file, or a consumer on the page. It can be passed to a worker. */
export type Sink = number & { readonly brand: 'Sink' };

export type SinkConsumer = (bytes: Uint8Array<ArrayBuffer>, position: number) => void | Promise<void>;

/** Only an output file takes an excerpt. */
export type Piece = Bytes | Excerpt;

export const lengthOfPiece = (piece: Piece): number =>
  'ranges' in piece ? totalLength(piece.ranges) : piece.length;

export interface PartRequest extends Excerpt {
  call: number;
  part: string;
}

/** What only the page can do. Workers reach it by message, so `io/` works the same on every thread. */
export interface PageServices {
  loadFile(name: string): Promise<Blob>;
  loadWasm(name: string): Promise<WebAssembly.Module>;
  requestPart(request: PartRequest): unknown;
  releasePart(part: string): unknown;
  /** Resolves, and revokes the `gate` address, when the sink has taken the piece. */
  write(sink: Sink, position: number, piece: Piece, gate?: string): Promise<void>;
}

/** Set once a thread, by `servePage` or `serveWorker`. */
export let page: PageServices;

export function connectThread(services: PageServices): void {
  page = services;
}
