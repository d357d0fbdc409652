// Every track reaches the rest of the worker as a mediabunny track: straight from the file where mediabunny can read
// it, and otherwise from a feed, which FFmpeg writes as fragmented QuickTime so that exact times come with it.
import {
  CustomSource,
  type EncodedPacket,
  EncodedPacketSink,
  Input,
  type InputTrack,
  type InputVideoTrack,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  QTFF,
  ReadableStreamSource,
  type VideoSample,
  WEBM,
} from 'mediabunny';
import pLimit from 'p-limit';
import { isIso, isMatroska } from '../../../core/formats/video';
import { MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import { isAmr } from '../../ffmpeg/probed';
import type { Run } from '../../ffmpeg/run';
import { says, tellsOfDamage } from '../../ffmpeg/signs';
import { Echoes } from '../../io/echoes';
import { Reader } from '../../io/reader';
import type { Feed } from '../feeds';
import { INSTANT, type Movie, type MovieTrack } from '../movie';

export type OpenFeed = (args: string[]) => Promise<Feed>;

export interface Packets<Track = InputTrack> {
  track: Track;
  packets: AsyncIterable<EncodedPacket>;
}

interface FeedRequest {
  /** FFmpeg starts at the key frame before this time. */
  from: number;
  args: string[];
  packetBytes?: number;
}

const formats = [MP4, QTFF, WEBM, MATROSKA];

const KEEP_CLOCK = ['-copyts', '-seek_timestamp', '1', '-noaccurate_seek', '-noautorotate'];
const FRAGMENT_BYTES = MiB / 4;
const FRAGMENTED = `-f mov -movflags delay_moov+default_base_moof+skip_trailer -frag_size ${FRAGMENT_BYTES}`;
const ONE_TRACK = '-map_metadata -1 -map_chapters -1 -write_tmcd 0 -seekable 0';

export type Turn = Pick<VideoSample, 'rotation' | 'flip'>;

export async function turnOf(track: InputTrack): Promise<Turn> {
  if (!track.isVideoTrack()) throw new Failure('damaged');
  return { rotation: await track.getRotation(), flip: await track.getFlip() };
}

// It would print a warning for each codec that it leaves to FFmpeg. Listeners still hear them.
Logging.level = LogLevel.Errors;

/** A seek in an FLV passes over its changes of setup. */
function seekArgs({ span, format, changesSetup }: Movie, time: number): string[] {
  const seeks = time > span.start + INSTANT && !(format === 'flv' && changesSetup);
  return seeks ? ['-ss', time.toFixed(6)] : [];
}

function failureOf({ finished, log }: Run, { codec }: MovieTrack) {
  if (says(log, 'noDecoder')) return new Failure('no-decoder', { codec });
  return finished ? undefined : new Failure('damaged');
}

/** No tracks when mediabunny cannot open the file, or would ignore a part of its edit list. */
async function directTracks(input: Input): Promise<InputTrack[]> {
  const warnings: unknown[] = [];
  const stopListening = Logging.on('warn', (words) => warnings.push(...words));
  const tracks = await input.getTracks().catch(() => []);
  stopListening();
  return warnings.join().includes('edit list') ? [] : tracks;
}

export async function openReading(movie: Movie, openFeed: OpenFeed) {
  const echoes = new Echoes();
  const reader = new Reader({ ...movie.source, echoes });
  const inTurn = pLimit(1);
  const source = new CustomSource({
    getSize: () => movie.source.size,
    read: (start, end) => inTurn(() => reader.view(start, end - start)),
    prefetchProfile: 'fileSystem',
  });
  const file = new Input({ formats, source });
  const isDirect = (isIso(movie.format) || isMatroska(movie.format)) && !movie.changesSetup;
  const tracks = isDirect ? await directTracks(file) : [];

  const reading = {
    movie,
    echoes,
    /** Whether anything read so far showed damage. */
    damaged: false,
    directPicture: tracks.find((track) => track.isVideoTrack()),
    directSounds: tracks.filter((track) => track.isAudioTrack()),
    close: () => file.dispose(),

    /** The picture, if the platform has a decoder for it. */
    async platformTrack(): Promise<InputVideoTrack | undefined> {
      const track = movie.picture.interlaced ? undefined : reading.directPicture;
      return (await track?.canDecode().catch(() => false)) ? track : undefined;
    },

    async feed(of: MovieTrack, { from, args, packetBytes = 0 }: FeedRequest): Promise<Packets> {
      const input = [...KEEP_CLOCK, ...seekArgs(movie, from), '-i', 'input', '-map', `0:${of.stream.index}`];
      const feed = await openFeed([...input, ...args, ...`${FRAGMENTED} ${ONE_TRACK} output`.split(' ')]);
      let failure: Failure | undefined;
      const bytes = new ReadableStream<Uint8Array>({
        async pull(controller) {
          const next = await feed.read();
          if (next instanceof Uint8Array) return controller.enqueue(next);
          failure = failureOf(next, of);
          // FFmpeg takes AMR's frames of silence for errors.
          if (!isAmr(of.stream)) reading.damaged ||= next.lostPackets || tellsOfDamage(next.log);
          controller.close();
        },
      });

      const maxCacheSize = 8 * MiB + 4 * packetBytes;
      const fed = new Input({ formats, source: new ReadableStreamSource(bytes, { maxCacheSize }) });
      const [track] = await fed.getTracks().catch(() => []);
      if (!track) throw failure ?? new Failure('damaged');
      async function* packets(sink: EncodedPacketSink) {
        for (let packet = await sink.getFirstPacket(); packet; packet = await sink.getNextPacket(packet))
          yield packet;
        if (failure) throw failure;
      }
      return { track, packets: packets(new EncodedPacketSink(track)) };
    },
  };
  return reading;
}

export type Reading = Awaited<ReturnType<typeof openReading>>;
