// mediabunny's own encoder must have its frames' size, and scales through a canvas. The platform's scales much faster.
import { EncodedPacket, type VideoSample } from 'mediabunny';
import { deferred } from '../../../core/deferred';
import { KEY_FRAME_SECONDS } from '../../../core/video/encoding';
import type { Turn } from './reading';

const MOST_QUEUED_FRAMES = 4;

export interface Coded {
  packet: EncodedPacket;
  meta: EncodedVideoChunkMetadata | undefined;
  turn: Turn;
}

class Encoder {
  readonly ready: Coded[] = [];
  failure: DOMException | undefined;
  private lastKeyTime = -Infinity;
  private started = false;
  private stirred = deferred();
  /** WebCodecs counts in whole microseconds and may forget durations, so the frames keep their times. */
  private readonly waiting: VideoSample[] = [];
  private readonly codec = new VideoEncoder({
    output: (chunk, meta) => this.take(chunk, meta),
    error: (error) => {
      this.failure = error;
      this.stirred.resolve();
    },
  });

  constructor(config: VideoEncoderConfig) {
    this.codec.ondequeue = () => this.stirred.resolve();
    this.codec.configure(config);
  }

  async add(sample: VideoSample) {
    if (this.failure) throw this.failure;
    const keyFrame = sample.timestamp >= this.lastKeyTime + KEY_FRAME_SECONDS;
    if (keyFrame) this.lastKeyTime = sample.timestamp;
    const frame = sample.toVideoFrame();
    this.waiting.push(sample);
    this.codec.encode(frame, { keyFrame });
    frame.close();
    while (!this.failure && this.codec.encodeQueueSize >= MOST_QUEUED_FRAMES)
      await (this.stirred = deferred()).promise;
  }

  async flush() {
    if (!this.failure) await this.codec.flush();
    if (this.failure) throw this.failure;
  }

  close() {
    if (this.codec.state !== 'closed') this.codec.close();
  }

  private take(chunk: EncodedVideoChunk, meta: Coded['meta']) {
    const at = this.waiting.findIndex((sample) => sample.microsecondTimestamp === chunk.timestamp);
    const [{ timestamp, duration, rotation = 0, flip = false } = {}] = this.waiting.splice(
      Math.max(0, at),
      1,
    );
    // Safari can call its first packet a delta.
    const type = this.started ? chunk.type : 'key';
    this.started = true;
    const packet = EncodedPacket.fromEncodedChunk(chunk).clone({ type, timestamp, duration });
    this.ready.push({ packet, meta, turn: { rotation, flip } });
  }
}

/** Encodes frames of any size, and closes them. */
export async function* encoded(
  frames: AsyncIterable<VideoSample>,
  config: VideoEncoderConfig,
): AsyncGenerator<Coded> {
  let encoder = new Encoder(config);
  try {
    for await (const frame of frames) {
      try {
        yield* encoder.ready.splice(0);
        // A browser takes back an encoder that has stood idle in the background.
        if (encoder.failure?.name === 'QuotaExceededError') encoder = new Encoder(config);
        await encoder.add(frame);
      } finally {
        frame.close();
      }
    }
    await encoder.flush();
    yield* encoder.ready;
  } finally {
    encoder.close();
  }
}
