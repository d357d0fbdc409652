import { gather } from '../gather';
import type { Translation } from '../translation';
import * as parts from './parts';

export const de: Translation<'de'> = gather(parts);
