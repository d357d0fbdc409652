/** A warning or an error from a run. */
export interface LogLine {
  level: 'warning' | 'error';
  /** The demuxer, codec, filter or muxer that spoke, such as "mp3float". Empty for FFmpeg itself. */
  from: string;
  text: string;
}

/** Every line names its level. Only a verbose log has the count of samples. */
export const LOG_ARGS = ['-hide_banner', '-loglevel', 'repeat+level+verbose'];

const LINE = /^(?:\[(?<from>[^\]]+?) @ \w+\] )*\[(?<level>warning|error|fatal|panic)\] (?<text>.*)/;
const SAMPLES = /^\[verbose\] +Output stream #\S+ \(audio\): \d+ frames encoded \((\d+) samples\)/;
/** A damaged file can complain about every packet. */
const MOST_LINES_A_LEVEL = 50;

export class Log {
  readonly lines: LogLine[] = [];
  samples = 0;
  private readonly counts = { warning: 0, error: 0 };

  add(printed: string): void {
    // Progress lines end in a carriage return, and so arrive joined to the line after them.
    const message = printed.slice(printed.lastIndexOf('\r') + 1);
    this.samples = Number(SAMPLES.exec(message)?.[1] ?? this.samples);
    const { from = '', level: named, text = '' } = LINE.exec(message)?.groups ?? {};
    if (!named) return;
    const level = named === 'warning' ? named : 'error';
    if (this.counts[level]++ < MOST_LINES_A_LEVEL) this.lines.push({ level, from, text });
  }
}

/** What went wrong, in FFmpeg's words, for an error's detail. */
export const errorsOf = (log: LogLine[]): string =>
  [...new Set(log.filter(({ level }) => level === 'error').map(({ text }) => text))].slice(0, 3).join(' ');
