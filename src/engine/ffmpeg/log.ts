/** A warning or an error from a run. */
export interface LogLine {
  level: 'warning' | 'error';
  /** The demuxer, codec, filter or muxer that spoke, such as "mp3float". Empty for FFmpeg itself. */
  from: string;
  text: string;
}

/** Every line names its level, and nothing below a warning is printed. */
export const LOG_ARGS = ['-hide_banner', '-loglevel', 'repeat+level+warning'];

const LINE = /^(?:\[(?<from>[^\]]+?) @ \w+\] )*\[(?<level>warning|error|fatal|panic)\] (?<text>.*)/;
/** A damaged file can complain about every packet. */
const MOST_LINES_A_LEVEL = 50;

export function createLog() {
  const lines: LogLine[] = [];
  const counts = { warning: 0, error: 0 };
  return {
    lines,
    add(message: string) {
      const { from = '', level: named, text = '' } = LINE.exec(message)?.groups ?? {};
      if (!named) return;
      const level = named === 'warning' ? named : 'error';
      if (counts[level]++ < MOST_LINES_A_LEVEL) lines.push({ level, from, text });
    },
  };
}

/** What went wrong, in FFmpeg's words, for an error's detail. */
export const errorsOf = (log: LogLine[]): string =>
  [...new Set(log.filter(({ level }) => level === 'error').map(({ text }) => text))].slice(0, 3).join(' ');
