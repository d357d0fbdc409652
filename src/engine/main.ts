import { imageEngine } from './image';
import { servePage } from './page/serve';

servePage({ image: imageEngine });
