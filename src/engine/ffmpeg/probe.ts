// Runs ffprobe on the calling thread, and blocks it. Workers only.
import { type Bytes, fromUtf8, joined, type Parts, textAt } from '../io/bytes';
import type { ReadableSource } from '../io/reader';
import { LOG_ARGS } from './log';
import type { Probed } from './probed';
import { prepare } from './run';

const AS_JSON = ['-print_format', 'json=string_validation=ignore', '-o', 'output'];
const SECTIONS = ['-show_error', '-show_format', '-show_streams', '-show_chapters'];

/** FFmpeg passes on the bytes of ID3v1 and RIFF tags, which are Latin-1 by their specifications. Each has a line. */
function textOf(printed: Bytes): string {
  const asLatin1 = textAt(printed).split('\n');
  return fromUtf8(printed)
    .split('\n')
    .map((line, at) => (line.includes('\ufffd') ? asLatin1[at] : line))
    .join('');
}

/** `args` add to the format and the streams, as `-count_packets` or `-show_entries packet=pts_time` do. */
export async function probe(input: ReadableSource, args: string[] = []): Promise<Probed> {
  const printed: Parts = [];
  const { core, log, close } = await prepare({
    args,
    inputs: { input },
    outputs: { output: (bytes) => printed.push(bytes.slice()) },
  });
  core.ffprobe(...LOG_ARGS, ...AS_JSON, ...SECTIONS, ...args, 'input');
  const found = JSON.parse(textOf(joined(printed))) as Partial<Probed>;
  await close(found.format !== undefined);
  return { streams: [], ...found, log: log.lines };
}
