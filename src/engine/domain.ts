import type { Remote } from 'comlink';
import type { Inspection, OutputDescription, Preview, PreviewRequest } from '../core/engine/contract';
import type { Options } from '../core/formats/options';
import type { Problem, ProblemCode } from '../core/problems';
import type { Bytes } from './io/bytes';
import type { ReadableSource } from './io/reader';
import type { Sink, SinkConsumer } from './io/services';
import type { WorkerKind } from './workers/pool';

/** A source whose format has been recognised. */
export interface EngineInput<Format extends string = string> {
  source: ReadableSource;
  format: Format;
  /** Its first `HEAD_BYTES`. */
  head: Bytes;
}

export interface LeaseOptions {
  /** Takes no core. For a worker that feeds or waits on others, which could otherwise starve them of cores. */
  light?: boolean;
  /** Ends the worker afterwards. WebAssembly memory never shrinks, so a large job should not leave one idle. */
  once?: boolean;
}

/** What the page lends to one call. When the call ends, for any reason, its workers stop and all is given back. */
export interface Task {
  signal: AbortSignal;
  /** How many workers can run at once. */
  cores: number;
  /** The most bytes that `reserve` can grant. */
  memory: number;
  /**
   * Waits for room in the memory budget, or refuses what can never fit. Call it with the peak, before the work.
   * Resolves to a function that gives the room back early.
   */
  reserve(bytes: number): Promise<() => void>;
  /** Lends a worker and a core. A worker whose work throws is not used again. */
  withWorker<Api, T>(
    kind: WorkerKind<Api>,
    work: (worker: Remote<Api>) => Promise<T>,
    options?: LeaseOptions,
  ): Promise<T>;
  /** A sink whose bytes come to the page, in order. Its writer is held back while `consumer` is busy. */
  pipe(consumer: SinkConsumer): Sink;
}

export interface ConvertTask extends Task {
  /** The room on the disk when the call began. */
  freeBytes: number;
  /** A new temporary file. One that `convert` does not return is discarded. */
  createOutput(): Sink;
  /** From 0 to 1. It never goes back, and may be called as often as is convenient. */
  progress: (fraction: number) => void;
  warn: (code: ProblemCode, values?: Problem['values']) => void;
}

export interface Conversion<Format extends string = string, Target extends string = string> {
  inputs: [EngineInput<Format>, ...EngineInput<Format>[]];
  target: Target;
  options: Options;
}

export interface Produced extends OutputDescription {
  output: Sink;
}

/** One domain of the engine. It runs on the page thread, and leaves all heavy work to workers. */
export interface DomainEngine<Format extends string = string, Target extends string = string> {
  /** May correct the domain and format, where the head could not tell: an MP4 with only sound is audio. */
  inspect(input: EngineInput<Format>, task: Task): Promise<Partial<Inspection>>;
  preview?(input: EngineInput<Format>, request: PreviewRequest, task: Task): Promise<Preview>;
  convert(conversion: Conversion<Format, Target>, task: ConvertTask): Promise<Produced[]>;
  /** Decodes a bundled sample of an input format or codec for real, and throws if the result is wrong. */
  probeRead(format: string, task: Task): Promise<void>;
  /** Encodes a tiny sample for real, and throws if the result is wrong. */
  probeWrite(target: Target, task: Task): Promise<void>;
}
