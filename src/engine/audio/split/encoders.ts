import type { ConvertTask } from '../../domain';
import { ffmpegPackets } from '../../ffmpeg';
import type { Bytes } from '../../io/bytes';
import type { Joiner } from './joiner';
import type { Muxer, Splicer } from './splicer';

interface Setting {
  splicer: Splicer;
  joiner: Joiner;
  muxer: Muxer;
  /** From reading a part to its encoder's options. */
  args: string[];
  frameBytes: number;
  /** How many parts may be under way. As many again may wait for a slow core to finish the one before them. */
  atOnce: number;
  /** Takes a part whose packets are written. */
  recycle: (part: Bytes) => void;
}

/** Encodes parts side by side, and writes their packets in order. */
export class Encoders {
  /** The length of all that is written. */
  samples = 0;
  /** For each part, whether it and all before it were joined and written. */
  private readonly written: Promise<boolean>[] = [];
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly setting: Setting,
    private readonly task: ConvertTask,
  ) {}

  /** Waits until there is room for a part. False once two parts could not be joined. */
  async wantsMore(): Promise<boolean> {
    const { atOnce } = this.setting;
    if (this.underWay.size >= atOnce) await Promise.race(this.underWay);
    return this.written.at(-2 * atOnce) ?? true;
  }

  /** Resolves to whether all up to this part are written. Only the last need be awaited: it fails as any did. */
  add(part: Bytes, isLast: boolean): Promise<boolean> {
    const writing = this.write(part, this.written.length, isLast);
    writing.catch(() => undefined);
    this.written.push(writing);
    return writing;
  }

  private async write(part: Bytes, index: number, isLast: boolean): Promise<boolean> {
    const { splicer, joiner, muxer, args, frameBytes, recycle } = this.setting;
    const encodeFrom = async (frame: number) => {
      const line = [
        '-skip_initial_bytes',
        String(frame * frameBytes),
        ...args,
        ...splicer.packetArgs(index === 0),
      ];
      const coding = ffmpegPackets(this.task, part, line);
      this.underWay.add(coding);
      const coded = await coding.finally(() => this.underWay.delete(coding));
      part = coded.spent;
      return coded;
    };

    const [{ packets, samples }, isWhole = true] = await Promise.all([
      encodeFrom(0),
      this.written[index - 1],
    ]);
    const next =
      isWhole && (await joiner.join(packets, isLast, async (frame) => (await encodeFrom(frame)).packets));
    if (!next) return false;
    recycle(part);
    await muxer.add(next);
    this.samples = index * joiner.stride * splicer.frameSamples + samples;
    this.task.progress((index + 1) / joiner.parts);
    return true;
  }
}
