import { big, type Bytes, textAt } from '../../io/bytes';
import { lameCrc } from '../crc';

/** From the word "Info", as LAME's specification of the tag has them. */
const AT = { frames: 8, bytes: 12, seekTable: 16, gaps: 141, musicBytes: 148, musicCrc: 152, tagCrc: 154 };
const SEEK_POINTS = 100;
const ENCODER_DELAY_SAMPLES = 576;
const GAP_BITS = 12;

/** The silent first frame of an MP3, which gives players its exact length. It is known only at the end. */
export class InfoFrame {
  readonly position: number;
  private readonly frame: Bytes;
  private readonly music = { frames: 0, bytes: 0, crc: 0 };

  /** `head` is an MP3 with no sound, which ends with this frame. The tag starts `tagAt` bytes into it. */
  constructor(
    head: Bytes,
    private readonly tagAt: number,
  ) {
    this.position = textAt(head).lastIndexOf('Info') - tagAt;
    this.frame = head.slice(this.position);
  }

  count(frames: number, bytes: Bytes): void {
    this.music.frames += frames;
    this.music.bytes += bytes.length;
    this.music.crc = lameCrc(bytes, this.music.crc);
  }

  completed(samples: number, frameSamples: number): Bytes {
    const { frames, bytes, crc } = this.music;
    const tag = this.frame.subarray(this.tagAt);
    const padding = frames * frameSamples - ENCODER_DELAY_SAMPLES - samples;
    tag.set(big(4, frames), AT.frames);
    for (const at of [AT.bytes, AT.musicBytes]) tag.set(big(4, this.frame.length + bytes), at);
    // At a constant bitrate, a share of the time is the same share of the bytes.
    tag.set(
      Array.from({ length: SEEK_POINTS }, (_, point) => (256 * point) / SEEK_POINTS),
      AT.seekTable,
    );
    tag.set(big(3, (ENCODER_DELAY_SAMPLES << GAP_BITS) | padding), AT.gaps);
    tag.set(big(2, crc), AT.musicCrc);
    tag.set(big(2, lameCrc(this.frame.subarray(0, this.tagAt + AT.tagCrc))), AT.tagCrc);
    return this.frame;
  }
}
