import { archiveEngine } from './archive';
import { comicEngine } from './comic';
import { imageEngine } from './image';
import { servePage } from './page/serve';
import { pdfEngine } from './pdf';

servePage({ image: imageEngine, comic: comicEngine, archive: archiveEngine, pdf: pdfEngine });
