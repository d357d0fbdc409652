import { EncodedPacketSink, EncodedVideoPacketSource } from 'mediabunny';
import { KEY_FRAME_SECONDS, type PictureEncoding } from '../../../core/video/encoding';
import { INSTANT, type Span, storedSize } from '../movie';
import { type Coded, encoded } from './encoder';
import { encoderConfigFor, isSupported } from './encoder-config';
import { framesDuring } from './frames';
import type { Lane } from './lane';
import type { Reading } from './reading';
import { sideBySide } from './side-by-side';

/** Divides a span at key frames, so that no frame is decoded twice. Without an index of them it stays whole. */
async function* stretchesOf({ directPicture }: Reading, span: Span): AsyncGenerator<Span> {
  const sink = directPicture && new EncodedPacketSink(directPicture);
  let { start } = span;
  for (let time = start + KEY_FRAME_SECONDS; sink && time < span.end - 1; time += 1) {
    const key = await sink.getKeyPacket(time + INSTANT, { metadataOnly: true });
    if (key && key.timestamp + INSTANT >= start + KEY_FRAME_SECONDS)
      yield { start, end: (start = key.timestamp) };
  }
  yield { start, end: span.end };
}

/** FFmpeg decodes on one core. The platform's codecs in software keep about three busy, and hardware needs none. */
async function mostOfUse(reading: Reading, config: VideoEncoderConfig): Promise<number> {
  if (!(await reading.platformTrack())) return Infinity;
  return (await isSupported({ ...config, hardwareAcceleration: 'prefer-hardware' })) ? 1 : 2;
}

function setupOf(meta: Coded['meta']): string | undefined {
  const description = meta?.decoderConfig?.description;
  return description && new TextDecoder('latin1').decode(description);
}

/** Decodes a span of the picture and encodes it as H.264, in square pixels and in standard range. */
export async function encodedPicture(
  reading: Reading,
  span: Span,
  encoding: PictureEncoding,
  atOnce: number,
): Promise<Lane> {
  const { picture } = reading.movie;
  const config = await encoderConfigFor({ ...encoding, ...storedSize(picture, encoding) });
  const shown = { ...span, end: picture.end > span.start ? Math.min(picture.end, span.end) : span.end };
  const thinned = encoding.framesPerSecond < picture.framesPerSecond;
  const leastGap = thinned ? 1 / encoding.framesPerSecond - 0.5 / picture.framesPerSecond : 0;
  const count = Math.min(atOnce, await mostOfUse(reading, config));
  const packets = sideBySide(count > 1 ? stretchesOf(reading, shown) : [shown], count, (stretch) =>
    encoded(framesDuring(reading, stretch, encoding, leastGap), config),
  );
  const first = await packets.next();
  const opening = first.done ? undefined : first.value;
  const source = new EncodedVideoPacketSource('avc');

  async function* steps(next: IteratorResult<Coded>) {
    try {
      for (; !next.done; next = await packets.next()) {
        const { packet, meta } = next.value;
        if (count > 1 && setupOf(meta) && setupOf(meta) !== setupOf(opening?.meta))
          throw new Error('Encoders that ran side by side were set up differently.');
        const timestamp = packet.timestamp - span.start;
        await source.add(packet.clone({ timestamp }), meta);
        yield timestamp + packet.duration;
      }
      source.close();
    } finally {
      await packets.return(undefined);
    }
  }
  return {
    addTo: (output) => output.addVideoTrack(source, opening?.turn),
    steps: steps(first),
  };
}
