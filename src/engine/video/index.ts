import { isAudioTarget } from '../../core/formats/audio';
import { formatLabel } from '../../core/formats/catalogue';
import type { VideoFormat, VideoTarget } from '../../core/formats/video';
import { audioEngine } from '../audio';
import { convertSound } from '../audio/convert';
import { inspectSound } from '../audio/inspect';
import type { DomainEngine } from '../domain';
import { convertPicture } from './convert';
import { describe, probeVideo } from './describe';
import { openMovie } from './open';
import { probeRead, probeWrite } from './probe';
import { previewMovie } from './stills';

export const videoEngine: DomainEngine<VideoFormat, VideoTarget> = {
  async inspect(input, task) {
    const { movie, probed } = await describe(input, task);
    return movie?.info ?? inspectSound(input.source, task, probed);
  },

  preview: async (input, request, task) => previewMovie(await openMovie(input, task), request, task),

  async convert({ inputs, target, options }, task) {
    if (!isAudioTarget(target)) return convertPicture({ inputs, target, options }, task);
    const [{ source, format }] = inputs;
    const label = formatLabel({ domain: 'video', format });
    const probed = await probeVideo(source, format, task);
    return convertSound({ source, label, target, options, probed }, task);
  },

  probeRead,
  probeWrite: (target, task) =>
    isAudioTarget(target) ? audioEngine.probeWrite(target, task) : probeWrite(target, task),
};
