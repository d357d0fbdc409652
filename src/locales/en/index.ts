import { imageProblems } from './image';
import { problems } from './problems';

export const en = {
  problems: { ...problems, ...imageProblems },
} as const;
