// Encoders refuse a channel layout that they do not know. Naming the channels anew changes no sample, where
// letting FFmpeg convert between layouts would mix them.
import { type AudioTarget, audioTargets } from '../../core/formats/audio';
import { Failure } from '../../core/problems';
import type { ConvertTask } from '../domain';
import type { Sound } from './sound';

/** By the count of channels, from 1. */
const USUAL_LAYOUTS = ['mono', 'stereo', '3.0', 'quad', '5.0', '5.1', '6.1', '7.1'];
const ALAC_LAYOUTS = ['mono', 'stereo', '3.0', '4.0', '5.0', '5.1', '6.1(back)', '7.1(wide)'];
const TAKE_ANY_COUNT: AudioTarget[] = ['wav', 'aiff'];

/** Without it, a mix of floating-point samples can pass full scale. */
export const MIX_TO_STEREO = 'aresample=ochl=stereo:rematrix_maxval=1';

/** The filters that give the sound `channels` channels, in a layout that the target knows. */
export function speakerFilters(
  sound: Sound,
  target: AudioTarget,
  channels: number,
  warn: ConvertTask['warn'],
): string[] {
  if (TAKE_ANY_COUNT.includes(target)) return [];
  const format = audioTargets[target].label;
  const layout = (target === 'alac' ? ALAC_LAYOUTS : USUAL_LAYOUTS)[sound.channels - 1];
  if (!layout) throw new Failure('too-many-channels', { format, channels: sound.channels });

  if (channels < sound.channels) {
    warn('mixed-to-stereo', { format, channels: sound.channels });
    return [MIX_TO_STEREO];
  }
  const { channel_layout: stated = layout } = sound.stream;
  if (target === 'flac' && channels > 2) return [];
  // A 5.1 system has one pair of surround speakers, whether a file calls them side or back.
  if (channels > 2 && stated.replace('(side)', '') !== layout) warn('speakers-changed', { format });
  const inOrder = Array.from({ length: channels }, (_, channel) => channel).join('|');
  return channels > 2 || stated !== layout ? [`channelmap=map=${inOrder}:channel_layout=${layout}`] : [];
}
