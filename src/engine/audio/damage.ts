// FFmpeg decodes what it can and reports success, so damage has to be read from what it said and how far it got.
import type { Run } from '../ffmpeg/run';
import { says } from '../ffmpeg/signs';
import { endsInsidePage } from './ogg';
import type { Passage } from './passage';
import type { Sound } from './sound';

type Damage = 'cut-short' | 'damaged';

/** The containers whose statement of a track's length can be trusted. */
const STATE_THEIR_LENGTH = ['wav', 'aiff', 'flac', 'mp3', 'ogg', 'mov'];
/** A lossy track's stated length can include the encoder's delay and padding. */
const SLACK_SAMPLES = { exact: 2, padded: 8192 };

function fallsShort(
  { sound, start, end = Infinity }: Passage,
  decodedSec: number,
  outputHz: number,
): boolean {
  const { container, stream, sampleRateHz, durationSec } = sound;
  const exact = container === 'flac' || (container === 'aiff' && stream.codec_name?.startsWith('pcm'));
  const slackSec = SLACK_SAMPLES[exact ? 'exact' : 'padded'] / sampleRateHz + 1 / outputHz;
  return STATE_THEIR_LENGTH.includes(container) && start + decodedSec < Math.min(end, durationSec) - slackSec;
}

async function endsAbruptly({ container, source }: Sound, { log }: Run): Promise<boolean> {
  if (container === 'ogg') return endsInsidePage(source);
  // FFmpeg disregards a WAV's stated length when the file is too small for it.
  if (container === 'wav' && says(log, 'lengthEstimated')) return !says(log, 'lengthUnstated');
  return says(log, 'endsInsidePacket');
}

/** Errors from elsewhere are about a cover or a tag, and no reason to doubt the sound. */
function complains({ stream: { codec_name = '' } }: Sound, { log }: Run): boolean {
  const aboutSound = (from: string) => [codec_name, `${codec_name}float`, 'matroska,webm'].includes(from);
  const errors = log.filter(
    ({ level, text }) => level === 'error' && !/ID3|BOM|tag|picture|mimetype|skipped/i.test(text),
  );
  return errors.some(({ from }) => aboutSound(from)) || says(errors, 'checksumFails');
}

/** What a run that decoded the passage to `outputHz` shows to be wrong with it. */
export async function damageOf(passage: Passage, run: Run, outputHz: number): Promise<Damage | undefined> {
  const { sound, end } = passage;
  if (end === undefined && (await endsAbruptly(sound, run))) return 'cut-short';
  if (run.lostPackets || complains(sound, run)) return 'damaged';
  return run.finished && fallsShort(passage, run.samples / outputHz, outputHz) ? 'cut-short' : undefined;
}
