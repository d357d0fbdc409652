import { gather } from '../gather';
import type { Translation } from '../translation';
import * as parts from './parts';

export const pt: Translation<'pt'> = gather(parts);
