import type { Excerpt } from '../device/excerpt';
import type { Chunk, LocalFile } from '../device/files';
import type { Inspection, OutputDescription, Preview, PreviewRequest, ProbeCheck } from '../engine/contract';
import type { Domain } from '../formats/catalogue';
import type { Options } from '../formats/options';
import type { Problem } from '../problems';

/** A file as the engine sees it. With a `blob` it is read directly; otherwise the host serves its ranges. */
export interface Source extends LocalFile {
  blob?: Blob;
}

/** A source that has been inspected. */
export type KnownSource = Source & Pick<Inspection, 'domain' | 'format'>;

export interface Calls {
  inspect: { parameters: { source: Source }; result: Inspection };
  preview: { parameters: { source: KnownSource; request: PreviewRequest }; result: Preview };
  convert: {
    parameters: {
      domain: Domain;
      sources: KnownSource[];
      target: string;
      options: Options;
      freeBytes: number;
    };
    result: { outputs: (OutputDescription & { output: number })[]; warnings: Problem[] };
  };
  probe: { parameters: ProbeCheck; result: null };
}

export type Method = keyof Calls;
export type Call = { [M in Method]: { method: M; parameters: Calls[M]['parameters'] } }[Method];

/** From the app to the engine page. */
export type HostMessage =
  | ({ type: 'call'; call: number } & Call)
  | { type: 'cancel'; call: number }
  /** Answers a piece that asked for a receipt, once it and all before it are on disk. */
  | { type: 'written'; receipt: number }
  /** Answers `need`. The address is `null` when the file could not be provided. */
  | { type: 'shipped'; name: string; url: string | null };

/** A piece of an output: its bytes, or where one of the call's sources has them. */
export type OutputMessage = { call: number; output: number; position: number; receipt?: number } & (
  { type: 'write'; chunk: Chunk } | ({ type: 'copy' } & Excerpt)
);

/** From the engine page to the app. */
export type PageMessage =
  | { type: 'ready' }
  /** Sent every `HEARTBEAT_MS` while a call is open. */
  | { type: 'alive' }
  | { type: 'need'; name: string }
  | { type: 'progress'; call: number; fraction: number }
  | OutputMessage
  | { type: 'result'; call: number; result: Calls[Method]['result'] }
  | { type: 'failed'; call: number; problem: Problem };

/** What the page asks of a phone besides: an excerpt of a source as a part file, and its removal. */
export type PartMessage = ({ type: 'part'; part: string } & Excerpt) | { type: 'release'; path: string };

/** On a phone a `write`'s base64 follows its JSON after this, so that neither side has to scan it as JSON. */
export const CHUNK_SEPARATOR = '\n';

export const HEARTBEAT_MS = 2000;

/** Where the phone link's files lie, relative to the engine page. */
export const PHONE_PATHS = {
  page: 'index.html',
  exchange: 'exchange',
  part: (part: string) => `exchange/${part}.part`,
  message: (sequence: number) => `exchange/${sequence}.json`,
};

export interface LinkListener {
  onMessage(message: PageMessage): void;
  /** The page has died. The link loads a new one, which says `ready`. */
  onLost(): void;
  /** A range of this source could not be served, so the calls that read it cannot finish. */
  onUnreadable(uri: string, error: unknown): void;
}

/** Carries messages to and from the engine page: a hidden WebView on a phone, a frame in a browser. */
export interface EngineLink {
  /** Loads the page. Called once. */
  connect(listener: LinkListener): void;
  send(message: HostMessage): void;
  /** Replaces a page that has stopped answering. */
  restart(): void;
  sourceOf(file: LocalFile): Promise<Source>;
  /** An address from which the page can load one of the engine's own files. */
  shippedUrl(name: string): Promise<string>;
}
