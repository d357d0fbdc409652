import type { AudioTarget } from '../../core/formats/audio';
import { formatLabel } from '../../core/formats/catalogue';
import type { DomainEngine } from '../domain';
import { pictureStreams } from '../ffmpeg/probed';
import { convertSound } from './convert';
import { inspectSound } from './inspect';
import { previewSound } from './preview';
import { probeRead, probeWrite } from './probe';
import { probeSound } from './sound';

export const audioEngine: DomainEngine<string, AudioTarget> = {
  inspect: ({ source }, task) => inspectSound(source, task),
  preview: ({ source }, request, task) => previewSound(source, request, task),

  async convert({ inputs: [{ source, format }], target, options }, task) {
    const probed = await probeSound(source, task);
    // Ogg can hold a film, in a codec that the video domain does not take.
    if (pictureStreams(probed).length > 0) task.warn('sound-only');
    return convertSound(
      { source, label: formatLabel({ domain: 'audio', format }), target, options, probed },
      task,
    );
  },

  probeRead,
  probeWrite,
};
