import { archiveEngine } from './archive';
import { audioEngine } from './audio';
import { comicEngine } from './comic';
import { dataEngine } from './data';
import { imageEngine } from './image';
import { servePage } from './page/serve';
import { pdfEngine } from './pdf';
import { textEngine } from './text';
import { videoEngine } from './video';

servePage({
  image: imageEngine,
  audio: audioEngine,
  video: videoEngine,
  comic: comicEngine,
  archive: archiveEngine,
  pdf: pdfEngine,
  data: dataEngine,
  text: textEngine,
});
