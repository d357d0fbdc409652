import { archiveProblems } from './archive';
import { bench } from './bench';
import { comicProblems } from './comic';
import { common, shell } from './common';
import { domains } from './domains';
import { files } from './files';
import { history } from './history';
import { imageProblems } from './image';
import { jobs } from './jobs';
import { paste } from './paste';
import { limits, paywall } from './paywall';
import { pdfProblems } from './pdf';
import { problems } from './problems';

export const en = {
  bench,
  common,
  domains,
  files,
  history,
  jobs,
  limits,
  paste,
  paywall,
  problems: { ...problems, ...imageProblems, ...comicProblems, ...archiveProblems, ...pdfProblems },
  shell,
} as const;
