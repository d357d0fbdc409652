import type { Inspection, Track } from '../../core/engine/contract';
import type { Task } from '../domain';
import type { Probed, ProbedStream } from '../ffmpeg/probed';
import { hasLocation } from '../ffmpeg/tags';
import type { ReadableSource } from '../io/reader';
import { formatOf, soundCodecName } from './codec-names';
import { openRecording } from './sound';

export const soundTrackOf = (stream: ProbedStream): Track => ({
  kind: 'audio',
  codec: soundCodecName(stream),
  channels: stream.channels,
  sampleRateHz: Number(stream.sample_rate) || undefined,
  bitrateKbps: Math.round(Number(stream.bit_rate) / 1000) || undefined,
});

/** Describes a file as a recording, whatever its container. */
export async function inspectSound(source: ReadableSource, task: Task, known?: Probed): Promise<Inspection> {
  const { probed, sounds } = await openRecording(source, task, known);
  return {
    domain: 'audio',
    format: formatOf(sounds[0].container, sounds[0].stream),
    durationSec: Math.max(...sounds.map(({ durationSec }) => durationSec)),
    tracks: sounds.map(({ stream }) => soundTrackOf(stream)),
    hasLocation: hasLocation(probed),
  };
}
