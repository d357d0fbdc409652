import { encodingFor } from '../../core/audio/encoding';
import type { Preview, PreviewRequest } from '../../core/engine/contract';
import type { Task } from '../domain';
import { imageEngine } from '../image';
import { inputInMemory } from '../input-in-memory';
import { toDataUrl } from '../io/data-url';
import type { ReadableSource } from '../io/reader';
import { CODECS } from './codecs';
import { coversOf } from './covers';
import { decodedBytes } from './decode';
import type { Passage } from './passage';
import { openRecording, probeSound } from './sound';
import { MIX_TO_STEREO } from './speakers';
import { peaksOf } from './waveform';

/** LAME's quickest setting, and no header that would need going back for. */
const QUICK_MP3 = ['-compression_level', '9', '-write_xing', '0', '-f', 'mp3'];

/** As MP3, which every phone's player takes, whatever the recording's own format. */
async function excerptOf(passage: Passage, task: Task): Promise<string> {
  const { sound } = passage;
  const encoding = { ...sound, ...encodingFor('mp3', sound, {}) };
  const filters = sound.channels > encoding.channels ? [MIX_TO_STEREO] : [];
  const mp3 = await decodedBytes(task, { passage, filters }, [...CODECS.mp3.encoder(encoding), ...QUICK_MP3]);
  return toDataUrl(new Blob([mp3], { type: 'audio/mpeg' }));
}

async function coverPreview(source: ReadableSource, request: PreviewRequest, task: Task): Promise<Preview> {
  const [cover] = await coversOf({ source, probed: await probeSound(source, task) }, 1, task);
  if (!cover) return {};
  return (await imageEngine.preview?.(inputInMemory(cover.bytes, cover.format), request, task)) ?? {};
}

export async function previewSound(
  source: ReadableSource,
  request: PreviewRequest,
  task: Task,
): Promise<Preview> {
  if (request.kind === 'picture') return coverPreview(source, request, task);
  const [sound] = (await openRecording(source, task)).sounds;
  if (request.kind === 'sound') return { sound: await excerptOf({ sound, ...request }, task) };
  return request.kind === 'waveform' ? { peaks: await peaksOf(sound, request.bars, task) } : {};
}
