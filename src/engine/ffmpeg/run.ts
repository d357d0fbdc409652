// Runs FFmpeg on the calling thread, and blocks it. Workers only.
import type { Bytes } from '../io/bytes';
import { type Drain, type Feed, mountInput, mountOutput } from '../io/mounts';
import type { ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';
import { keepCore, takeCore } from './instance';
import { Log, LOG_ARGS, type LogLine } from './log';

export interface Command<Input = ReadableSource, Output = Sink> {
  /** The command line, in which files go by their keys below. No shell reads it. */
  args: string[];
  inputs: Record<string, Input>;
  /** FFmpeg can seek in an output but not read it back, so `+faststart` fails: reserve room with `-moov_size`. */
  outputs?: Record<string, Output>;
}

type LocalCommand = Command<ReadableSource | Feed, Sink | Drain>;

export interface Run {
  /** Whether FFmpeg got to the end. It does so past much damage. */
  finished: boolean;
  /** Whether a decoder refused a packet. */
  lostPackets: boolean;
  log: LogLine[];
  /** The time that the output reached. */
  seconds: number;
  /** How many samples of each channel went into the last sound encoder. */
  samples: number;
  /** Of all outputs together. */
  bytes: number;
}

/** Hears how many seconds have been written. */
export type OnTime = (seconds: number) => unknown;

/** An instance that has a command's files. `close` waits for the outputs to be taken, and gives their size. */
export async function prepare({ args, inputs, outputs = {} }: LocalCommand) {
  const core = await takeCore();
  const log = new Log();
  core.setLogger(({ message }) => log.add(message));
  for (const [name, input] of Object.entries(inputs)) mountInput(core, name, input);
  const flushes = Object.entries(outputs).map(([name, output]) => mountOutput(core, name, output));

  async function close(succeeded: boolean) {
    await Promise.all(flushes.map((flush) => flush()));
    const bytes = Object.keys(outputs).reduce((sum, name) => sum + core.FS.stat(name).size, 0);
    for (const name of Object.keys({ ...inputs, ...outputs })) core.FS.unlink(name);
    if (succeeded) keepCore(core, args);
    return bytes;
  }
  return { core, log, close };
}

const PROGRESS_ARGS = ['-stats_period', '0.2'];
/** With these, a run in which any packet failed to decode still goes to the end, and then has this status. */
const LOST_PACKETS = { args: ['-max_error_rate', '0'], status: 69 };
const MICROSECONDS = 1e6;

export async function run(command: LocalCommand, onTime?: OnTime): Promise<Run> {
  const { core, log, close } = await prepare(command);
  let seconds = 0;
  core.setProgress(({ time }) => {
    seconds = Math.max(0, Number(time) / MICROSECONDS);
    onTime?.(seconds);
  });
  const status = core.exec(...LOG_ARGS, ...PROGRESS_ARGS, ...LOST_PACKETS.args, ...command.args);
  const bytes = await close(status === 0);
  const lostPackets = status === LOST_PACKETS.status;
  return {
    finished: status === 0 || lostPackets,
    lostPackets,
    log: log.lines,
    seconds,
    samples: log.samples,
    bytes,
  };
}

interface Captured extends Run {
  output: Bytes;
  /** Of each write, in order. */
  lengths: number[];
}

/** Keeps in memory what the command writes under the name "output". */
export async function capture(command: Omit<Command, 'outputs'>): Promise<Captured> {
  const writes: [Uint8Array, number][] = [];
  const keep: Drain = (bytes, position) => writes.push([bytes.slice(), position]);
  const result = await run({ ...command, outputs: { output: keep } });
  const output = new Uint8Array(result.bytes);
  for (const [bytes, position] of writes) output.set(bytes, position);
  return { ...result, output, lengths: writes.map(([{ length }]) => length) };
}
