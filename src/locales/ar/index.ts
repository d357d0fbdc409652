import { gather } from '../gather';
import type { Translation } from '../translation';
import * as parts from './parts';

/** Model-translated. */
export const ar: Translation<'ar'> = gather(parts);
