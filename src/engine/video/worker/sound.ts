import { EncodedAudioPacketSource, type EncodedPacket, EncodedPacketSink } from 'mediabunny';
import { isIso } from '../../../core/formats/video';
import { Failure } from '../../../core/problems';
import type { SoundEncoding } from '../../../core/video/encoding';
import { CODECS } from '../../audio/codecs';
import type { MovieTrack, Span } from '../movie';
import type { Lane } from './lane';
import type { Packets, Reading } from './reading';

export type SoundJob = MovieTrack & SoundEncoding;

/** Phones do not play the Main and LTP profiles. */
const PLAYABLE_PROFILE = /^(LC|HE-AAC)/;
const PLAYABLE =
  'aformat=channel_layouts=mono|stereo|5.1:sample_rates=8000|11025|12000|16000|22050|24000|32000|44100|48000';
/** A decoder needs some sound before a cut to be right at it. */
const RUN_UP_SECONDS = 0.5;
/** Silence fills a late start and every gap of a frame or more, so that sound stays with the picture. */
const FILL_GAPS = 'aresample=async=1:min_hard_comp=0.019:first_pts=0';
const PACKET_SAMPLES = { plain: 1024, efficient: 2048 };
const LANGUAGE = /^[a-z]{3}$/;

function encoded(reading: Reading, sound: SoundJob, { start, end }: Span): Promise<Packets> {
  // A track that is over before the span starts is still kept, as silence.
  const length = (sound.end > start ? Math.min(end, sound.end) : end) - start;
  const [from, to, padded] = [start, end, length].map((time) => time.toFixed(6));
  const filters = `atrim=${from}:${to},asetpts=PTS-${from}/TB,${FILL_GAPS},apad=whole_dur=${padded},${PLAYABLE}`;
  const { channels = 2, sample_rate } = sound.stream;
  const signal = { channels, sampleRateHz: Number(sample_rate), depth: 'f32' } as const;
  return reading.feed(sound, {
    from: start - RUN_UP_SECONDS,
    args: ['-af', filters, ...CODECS.aac.encoder({ ...signal, bitrateKbps: sound.kbps })],
  });
}

/** Matroska rounds times to milliseconds. A packet that about follows the last one does so to the sample. */
async function* exactlyTimed(packets: AsyncIterable<EncodedPacket>, { stream }: SoundJob) {
  const duration =
    PACKET_SAMPLES[stream.profile === 'LC' ? 'plain' : 'efficient'] / Number(stream.sample_rate);
  let timestamp = -Infinity;
  for await (const packet of packets) {
    timestamp += duration;
    if (Math.abs(packet.timestamp - timestamp) > duration / 2) timestamp = packet.timestamp;
    yield packet.clone({ timestamp, duration });
  }
}

async function copied(reading: Reading, sound: SoundJob, span: Span): Promise<Packets | undefined> {
  const { movie, directSounds } = reading;
  if (!sound.kept || !PLAYABLE_PROFILE.test(sound.stream.profile ?? '')) return undefined;
  const at = movie.sounds.findIndex(({ stream }) => stream.index === sound.stream.index);
  const track = directSounds.length === movie.sounds.length ? directSounds[at] : undefined;
  if (isIso(movie.format)) return track && { track, packets: new EncodedPacketSink(track).packets() };
  if (track && (await track.getDecoderConfig())?.description)
    return { track, packets: exactlyTimed(new EncodedPacketSink(track).packets(), sound) };
  return reading.feed(sound, { from: span.start, args: ['-c', 'copy'] });
}

/** One sound track as AAC, with its language and its name. */
export async function soundLane(reading: Reading, sound: SoundJob, span: Span): Promise<Lane> {
  const copy = await copied(reading, sound, span);
  const { track, packets } = copy ?? (await encoded(reading, sound, span));
  const decoderConfig = track.isAudioTrack() && (await track.getDecoderConfig());
  if (!decoderConfig) throw new Failure('damaged');
  const source = new EncodedAudioPacketSource('aac');

  async function* steps(meta: EncodedAudioChunkMetadata) {
    for await (const packet of packets) {
      const timestamp = packet.timestamp - (copy ? span.start : 0);
      if (timestamp >= span.end - span.start) continue;
      await source.add(packet.clone({ timestamp }), meta);
      yield timestamp + packet.duration;
    }
    source.close();
  }

  const { tags: { language = '', title } = {}, disposition } = sound.stream;
  const metadata = {
    name: title,
    languageCode: LANGUAGE.exec(language)?.[0],
    disposition: { default: disposition?.default === 1 },
  };
  return { addTo: (output) => output.addAudioTrack(source, metadata), steps: steps({ decoderConfig }) };
}
