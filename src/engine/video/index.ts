import { isAudioTarget } from '../../core/formats/audio';
import type { VideoFormat, VideoTarget } from '../../core/formats/video';
import { audioEngine } from '../audio';
import { inspectSound } from '../audio/inspect';
import { convertSoundtrack } from '../audio/soundtrack';
import type { DomainEngine } from '../domain';
import { convertPicture } from './convert';
import { describe } from './describe';
import { openMovie } from './open';
import { probeRead, probeWrite } from './probe';
import { previewMovie } from './stills';

export const videoEngine: DomainEngine<VideoFormat, VideoTarget> = {
  async inspect(input, task) {
    const { movie, probed } = await describe(input, task);
    return movie?.info ?? inspectSound(input.source, task, probed);
  },

  preview: async (input, request, task) => previewMovie(await openMovie(input, task), request, task),

  convert: ({ target, ...rest }, task) =>
    isAudioTarget(target)
      ? convertSoundtrack({ ...rest, target }, task)
      : convertPicture({ ...rest, target }, task),

  probeRead,
  probeWrite: (target, task) =>
    isAudioTarget(target) ? audioEngine.probeWrite(target, task) : probeWrite(target, task),
};
