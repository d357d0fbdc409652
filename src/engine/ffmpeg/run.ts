// Runs FFmpeg on the calling thread, and blocks it. Workers only.
import { type Drain, type Feed, mountInput, mountOutput } from '../io/mounts';
import { type Bytes, fromUtf8, joined, type Parts, textAt } from '../io/bytes';
import type { ReadableSource } from '../io/reader';
import type { Sink } from '../io/services';
import { type Core, createCore } from './build';
import { Log, LOG_ARGS, type LogLine } from './log';
import type { Probed } from './probed';

export interface Command<Input = ReadableSource, Output = Sink> {
  /** The command line, in which files go by their keys below. No shell reads it. */
  args: string[];
  inputs: Record<string, Input>;
  /** FFmpeg can seek in an output but not read it back, so `+faststart` fails: reserve room with `-moov_size`. */
  outputs?: Record<string, Output>;
}

export interface Run {
  /** Whether FFmpeg got to the end. It does so past much damage, which only the log tells of. */
  finished: boolean;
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

const PROGRESS_ARGS = ['-stats_period', '0.2'];
const MICROSECONDS = 1e6;

function prepare(core: Core, inputs: Record<string, ReadableSource | Feed>) {
  const log = new Log();
  core.setLogger(({ message }) => log.add(message));
  for (const [name, input] of Object.entries(inputs)) mountInput(core, name, input);
  return log;
}

type LocalCommand = Command<ReadableSource | Feed, Sink | Drain>;

export const run = async (command: LocalCommand, onTime?: OnTime): Promise<Run> =>
  runIn(await createCore(), command, onTime);

/** For one command that is repeated many times, where spent instances would pile up before they are collected. */
export async function runIn(
  core: Core,
  { args, inputs, outputs = {} }: LocalCommand,
  onTime?: OnTime,
): Promise<Run> {
  const log = prepare(core, inputs);
  const flushes = Object.entries(outputs).map(([name, output]) => mountOutput(core, name, output));
  let seconds = 0;
  core.setProgress(({ time }) => {
    seconds = Math.max(0, Number(time) / MICROSECONDS);
    onTime?.(seconds);
  });
  const status = core.exec(...LOG_ARGS, ...PROGRESS_ARGS, ...args);
  await Promise.all(flushes.map((flush) => flush()));
  const bytes = Object.keys(outputs).reduce((sum, name) => sum + core.FS.stat(name).size, 0);
  for (const name of Object.keys({ ...inputs, ...outputs })) core.FS.unlink(name);
  return { finished: status === 0, log: log.lines, seconds, samples: log.samples, bytes };
}

/** Keeps in memory what the command writes under the name "output". */
export async function capture(command: Omit<Command, 'outputs'>): Promise<Run & { output: Bytes }> {
  const writes: [Uint8Array, number][] = [];
  const keep: Drain = (bytes, position) => writes.push([bytes.slice(), position]);
  const result = await run({ ...command, outputs: { output: keep } });
  const output = new Uint8Array(result.bytes);
  for (const [bytes, position] of writes) output.set(bytes, position);
  return { ...result, output };
}

const PROBE_ARGS = [
  '-print_format',
  'json=string_validation=ignore',
  '-o',
  'output',
  '-show_error',
  '-show_format',
  '-show_streams',
  '-show_chapters',
];

/** `args` add to the format and the streams, as `-count_packets` or `-show_entries packet=pts_time` do. */
export async function probe(source: ReadableSource, args: string[] = []): Promise<Probed> {
  const core = await createCore();
  const log = prepare(core, { input: source });
  const printed: Parts = [];
  mountOutput(core, 'output', (bytes) => printed.push(bytes.slice()));
  core.ffprobe(...LOG_ARGS, ...PROBE_ARGS, ...args, 'input');
  return { streams: [], ...(JSON.parse(textOf(joined(printed))) as Partial<Probed>), log: log.lines };
}

/** FFmpeg passes on the bytes of ID3v1 and RIFF tags, which are Latin-1 by their specifications. Each has a line. */
function textOf(printed: Bytes): string {
  const asLatin1 = textAt(printed).split('\n');
  return fromUtf8(printed)
    .split('\n')
    .map((line, at) => (line.includes('\ufffd') ? asLatin1[at] : line))
    .join('');
}
