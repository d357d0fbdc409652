import {
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputVideoTrack,
} from 'mediabunny';
import { isIso } from '../../../core/formats/video';
import { INSTANT, type Movie, type Span } from '../movie';
import type { Lane } from './lane';
import { nalUnitsFor } from './nal-units';
import { type Packets, type Reading, turnOf } from './reading';

/** How far apart H.264 and HEVC let the orders of storing and showing frames be. */
const MOST_REORDERED_FRAMES = 16;
const TIMES_ONLY = { metadataOnly: true };

/** The frame that is on screen at this time, if all that follow can do without any that came before it. */
async function cleanStart(sink: EncodedPacketSink, time: number): Promise<EncodedPacket | null> {
  const shown = await sink.getPacket(time + INSTANT, { verifyKeyPackets: true });
  if (!shown) return sink.getFirstKeyPacket();
  // Frames that are shown first can be stored after the first key frame.
  if (!(await sink.getPacket(shown.timestamp - INSTANT, TIMES_ONLY))) return sink.getFirstKeyPacket();
  const next = await sink.getNextPacket(shown, TIMES_ONLY);
  return shown.type === 'key' && !(next && next.timestamp < shown.timestamp) ? shown : null;
}

/** The first packet that is not needed, and whether all that come before it are shown before this time. */
async function endAt(sink: EncodedPacketSink, time: number) {
  let [stop, past, clean] = [undefined as EncodedPacket | undefined, 0, true];
  const key = await sink.getKeyPacket(time - INSTANT, TIMES_ONLY);
  for await (const packet of sink.packets(key ?? undefined, undefined, TIMES_ONLY)) {
    if (packet.timestamp >= time - INSTANT) stop ??= packet;
    else if (stop) [stop, clean] = [undefined, false];
    if (stop && ++past > MOST_REORDERED_FRAMES) break;
  }
  return { stop, clean };
}

/** Nothing when a copy would have to bring along frames that were cut, by a trim or by the input's edit list. */
async function directPackets(track: InputVideoTrack, span: Span, movie: Movie): Promise<Packets | undefined> {
  const sink = new EncodedPacketSink(track);
  const first = await cleanStart(sink, span.start);
  if (!first) return undefined;
  const { stop, clean } = await endAt(sink, span.end);
  // An iPhone's own recording can hide a last frame that others need. To show it harms less than to lose HDR.
  return clean || (movie.picture.hdr && span.end >= movie.span.end)
    ? { track, packets: sink.packets(first, stop) }
    : undefined;
}

function packetsOf(reading: Reading, span: Span): Promise<Packets | undefined> | undefined {
  const { directPicture, movie } = reading;
  if (directPicture) return directPackets(directPicture, span, movie);
  // An MP4 that mediabunny did not open has an edit list, which a copy would lose.
  const trimmed = span.start > movie.span.start || span.end < movie.span.end;
  if (trimmed || isIso(movie.format)) return undefined;
  return reading.feed(movie.picture, { from: span.start, args: ['-c', 'copy'] });
}

/** The picture's own packets, or nothing when a copy cannot show exactly the span. */
export async function copiedPicture(
  reading: Reading,
  span: Span,
  keepsLocation: boolean,
): Promise<Lane | undefined> {
  const { track, packets = [] } = (await packetsOf(reading, span)) ?? {};
  if (!track?.isVideoTrack()) return undefined;
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  const nalUnits = decoderConfig && nalUnitsFor(decoderConfig);
  if (!codec || !nalUnits) return undefined;
  const turn = await turnOf(track);
  const source = new EncodedVideoPacketSource(codec);
  const { split, bringNewSetup, withoutPrivateMessages } = nalUnits;

  async function* steps(meta: EncodedVideoChunkMetadata) {
    for await (const packet of packets) {
      const units = split(packet.data);
      reading.damaged ||= !units;
      if (units && bringNewSetup(units))
        throw new Error('Phones do not play a picture that changes its setup.');
      const data = keepsLocation ? undefined : withoutPrivateMessages(units ?? []);
      // The first frame can have come on screen before the span. Players skip one that starts before zero.
      const timestamp = Math.max(0, packet.timestamp - span.start);
      await source.add(packet.clone({ timestamp, data }), meta);
      yield timestamp + packet.duration;
    }
    source.close();
  }
  return { addTo: (output) => output.addVideoTrack(source, turn), steps: steps({ decoderConfig }) };
}
