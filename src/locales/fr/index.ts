import { gather } from '../gather';
import type { Translation } from '../translation';
import * as parts from './parts';

export const fr: Translation<'fr'> = gather(parts);
