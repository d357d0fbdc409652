// A new instance costs more than most probes and short recordings do, so a worker keeps its last one if it is as new.
import { MiB } from '../../core/limits';
import { type Core, createCore } from './build';

/** The options of ffmpeg and ffprobe that change a result, and that stay set in their globals after a command. */
const LASTING_OPTION =
  /^-(?:copyts|copytb|start_at_zero|[av]sync|xerror|\w+_threshold|nofind_stream_info|show_\w+|count_\w+|read_intervals|select_streams)$/;
/** A heap never shrinks. */
const LARGEST_KEPT_BYTES = 64 * MiB;

let kept: Core | undefined;

export async function takeCore(): Promise<Core> {
  const core = kept;
  kept = undefined;
  return core ?? createCore();
}

/** Only after a command that met no error: FFmpeg would carry a failure into the next. */
export function keepCore(core: Core, args: string[]): void {
  if (core.HEAP8.length <= LARGEST_KEPT_BYTES && !args.some((arg) => LASTING_OPTION.test(arg))) kept = core;
}
