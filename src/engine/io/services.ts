/** Where written bytes go: an output file, or a consumer on the page. It can be passed to a worker. */
export type Sink = number & { readonly brand: 'Sink' };

export type SinkConsumer = (bytes: Uint8Array<ArrayBuffer>, position: number) => void | Promise<void>;

export interface PartRequest {
  call: number;
  part: string;
  uri: string;
  offset: number;
  length: number;
}

/** What only the page can do. Workers reach it by message, so `io/` works the same on every thread. */
export interface PageServices {
  loadFile(name: string): Promise<Blob>;
  loadWasm(name: string): Promise<WebAssembly.Module>;
  requestPart(request: PartRequest): unknown;
  releasePart(part: string): unknown;
  /** Resolves, and revokes the `gate` address, when the sink has taken the bytes. */
  write(sink: Sink, position: number, bytes: Uint8Array<ArrayBuffer>, gate?: string): Promise<void>;
}

/** Set once a thread, by `servePage` or `serveWorker`. */
export let page: PageServices;

export function connectThread(services: PageServices): void {
  page = services;
}
