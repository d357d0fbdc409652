import { isIso, type VideoFormat } from '../../core/formats/video';
import type { EngineInput, Task } from '../domain';
import { ffprobe } from '../ffmpeg';
import { boxesIn, boxesOf, findBox, findInside } from '../image/containers/boxes';
import { openPictureFile } from '../image/containers/picture-file';
import type { Bytes } from '../io/bytes';

/** The version, the flags and the count. */
const SETUPS_HEADER_BYTES = 8;
const CODED_TRACK = /^(avc|hvc|hev|vp0|mp4a)/;
const SIDE_DATA = ['-show_entries', 'packet=stream_index:packet_side_data'];

async function hasSeveralSetups(track: Bytes): Promise<boolean> {
  const setups = await boxesIn(await findInside(track, 'mdia/minf/stbl/stsd'), SETUPS_HEADER_BYTES);
  return setups.filter(({ type }) => CODED_TRACK.test(type)).length > 1;
}

async function isoChangesSetup({ source, head }: EngineInput): Promise<boolean> {
  const boxes = await boxesIn(await findBox(await boxesOf(openPictureFile(source, head), 'moov'), 'moov'));
  for (const box of boxes) if (box.type === 'trak' && (await hasSeveralSetups(await box.read()))) return true;
  return false;
}

/**
 * Whether a decoder must be set up anew on the way, as in clips that were joined without encoding, or a recorded
 * live stream. mediabunny gives every packet the same setup, which garbles the others' frames.
 */
export async function changesSetup(input: EngineInput<VideoFormat>, task: Task): Promise<boolean> {
  // FFmpeg judges whether a file with odd boxes is damaged.
  if (isIso(input.format)) return isoChangesSetup(input).catch(() => false);
  if (input.format !== 'flv') return false;
  const { packets = [] } = await ffprobe(task, input.source, SIDE_DATA);
  return packets.some(({ side_data_list }) => side_data_list?.[0]?.side_data_type === 'New Extradata');
}
