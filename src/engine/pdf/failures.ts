import { Failure } from '../../core/problems';

export const damagedPdf = (): Failure => new Failure('damaged');
