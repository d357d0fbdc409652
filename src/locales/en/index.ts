import { gather } from '../gather';
import * as parts from './parts';

export const en = gather(parts);
