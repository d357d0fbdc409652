import type { Translation } from '../translation';
import { archiveProblems } from './archive';
import { audio, audioProblems, trim } from './audio';
import { bench } from './bench';
import { comicProblems } from './comic';
import { common, shell } from './common';
import { currencyNames } from './currency-names';
import { data, dataProblems } from './data';
import { domains } from './domains';
import { files } from './files';
import { history } from './history';
import { image, imageProblems } from './image';
import { jobs } from './jobs';
import { options } from './options';
import { paste } from './paste';
import { limits, paywall } from './paywall';
import { pdf, pdfProblems } from './pdf';
import { picturePdf, reorder } from './picture-pdf';
import { problems } from './problems';
import { recipes } from './recipes';
import { capabilities, licences, settings } from './settings';
import { links, share, shareProblems, system, widget } from './system';
import { textProblems } from './text';
import { tools } from './tools';
import { toolProblems, typedTools } from './typed-tools';
import { unitNames } from './unit-names';
import { thingNames, unitProblems, units } from './units';
import { video, videoProblems } from './video';

/** Model-translated. */
export const zh: Translation<'zh'> = {
  audio,
  bench,
  capabilities,
  common,
  currencyNames,
  data,
  domains,
  files,
  history,
  image,
  jobs,
  licences,
  limits,
  links,
  options,
  paste,
  paywall,
  pdf,
  picturePdf,
  problems: {
    ...problems,
    ...imageProblems,
    ...audioProblems,
    ...videoProblems,
    ...comicProblems,
    ...archiveProblems,
    ...pdfProblems,
    ...dataProblems,
    ...toolProblems,
    ...textProblems,
    ...unitProblems,
    ...shareProblems,
  },
  reorder,
  recipes,
  settings,
  share,
  shell,
  system,
  tools,
  typedTools,
  thingNames,
  trim,
  unitNames,
  units,
  video,
  widget,
};
