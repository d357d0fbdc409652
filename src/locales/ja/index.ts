import { gather } from '../gather';
import type { Translation } from '../translation';
import * as parts from './parts';

/** Model-translated. */
export const ja: Translation<'ja'> = gather(parts);
