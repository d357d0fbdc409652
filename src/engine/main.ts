import { imageEngine } from './image';
import { servePage } from './page/serve';
import { pdfEngine } from './pdf';

servePage({ image: imageEngine, pdf: pdfEngine });
