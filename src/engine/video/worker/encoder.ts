// mediabunny's own encoder must have its frames' size, and scales through a canvas. The platform's scales much faster.
import { EncodedPacket, type VideoSample } from 'mediabunny';
import { deferred } from '../../../core/deferred';
import { Failure } from '../../../core/problems';
import { KEY_FRAME_SECONDS } from '../../../core/video/encoding';
import { INSTANT } from '../movie';
import type { Turn } from './reading';

const MOST_QUEUED_FRAMES = 4;
/** An encoder may lose none, by its standard. One that loses a few leaves the frame before on screen, which no one sees. */
const MOST_LOST = { frames: 1, share: 0.01 };

export interface Coded {
  packet: EncodedPacket;
  meta: EncodedVideoChunkMetadata | undefined;
  turn: Turn;
}

class Encoder {
  failure: DOMException | undefined;
  private lastKeyTime = -Infinity;
  private turn: Turn = { rotation: 0, flip: false };
  private readonly frames = { given: 0, coded: 0 };
  private stirred = deferred();
  /** WebCodecs counts in whole microseconds and may forget durations, so the frames keep their times. */
  private readonly waiting = new Set<VideoSample>();
  private readonly codec = new VideoEncoder({
    output: (chunk, meta) => this.take(chunk, meta),
    error: (error) => {
      this.failure = error;
      this.stirred.resolve();
    },
  });

  constructor(
    config: VideoEncoderConfig,
    private readonly ready: Coded[],
  ) {
    this.codec.ondequeue = () => this.stirred.resolve();
    this.codec.configure(config);
  }

  async add(sample: VideoSample) {
    if (this.failure) throw this.failure;
    const keyFrame = sample.timestamp >= this.lastKeyTime + KEY_FRAME_SECONDS;
    if (keyFrame) this.lastKeyTime = sample.timestamp;
    const frame = sample.toVideoFrame();
    this.waiting.add(sample);
    this.frames.given += 1;
    this.turn = { rotation: sample.rotation, flip: sample.flip };
    this.codec.encode(frame, { keyFrame });
    frame.close();
    while (!this.failure && this.codec.encodeQueueSize >= MOST_QUEUED_FRAMES)
      await (this.stirred = deferred()).promise;
  }

  async flush() {
    if (!this.failure) await this.codec.flush();
    if (this.failure) throw this.failure;
    const { given, coded } = this.frames;
    if (given - coded > Math.max(MOST_LOST.frames, given * MOST_LOST.share))
      throw new Failure('bad-output', { flaw: 'frames' });
  }

  close() {
    if (this.codec.state !== 'closed') this.codec.close();
  }

  private take(chunk: EncodedVideoChunk, meta: Coded['meta']) {
    const given = EncodedPacket.fromEncodedChunk(chunk);
    const frame = [...this.waiting].find(
      ({ timestamp }) => Math.abs(timestamp - given.timestamp) < INSTANT / 2,
    );
    if (frame) this.waiting.delete(frame);
    const { timestamp, duration } = frame ?? given;
    // Safari can call its first packet a delta.
    const type = this.frames.coded++ > 0 ? chunk.type : 'key';
    this.ready.push({ packet: given.clone({ type, timestamp, duration }), meta, turn: this.turn });
  }
}

/** Encodes frames of any size. */
export async function* encoded(
  frames: AsyncIterable<VideoSample>,
  config: VideoEncoderConfig,
): AsyncGenerator<Coded> {
  const ready: Coded[] = [];
  let encoder = new Encoder(config, ready);
  try {
    for await (const frame of frames) {
      // A browser takes back an encoder that has stood idle in the background.
      if (encoder.failure?.name === 'QuotaExceededError') encoder = new Encoder(config, ready);
      await encoder.add(frame);
      yield* ready.splice(0);
    }
    await encoder.flush();
    yield* ready;
  } finally {
    encoder.close();
  }
}
