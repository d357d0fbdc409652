import { LIMITS } from '../../core/limits';
import { Failure } from '../../core/problems';

export const damagedPdf = (): Failure => new Failure('damaged');

export function assertPageLimit(pages: number): void {
  if (pages > LIMITS.pdfPages) throw new Failure('too-many-pages', { limit: LIMITS.pdfPages });
}
