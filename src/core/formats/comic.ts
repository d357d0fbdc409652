import { setsOf } from '../archive/volumes';
import { type Container, containers } from './archive';
import { PICTURE_PDF } from './picture-pdf';
import type { DomainSpec, InputFormat } from './types';

export type ComicProblem = 'no-pages' | 'pages-skipped' | 'unreadable-picture';

/** Comics are often renamed from one kind to another, so the name says only that it is a comic. */
const comicIn = (label: string, ...inside: Container[]): InputFormat => ({
  label,
  matches: (head) => /^cb[zr7t]$/.test(head.extension) && inside.some((id) => containers[id].matches(head)),
});

const inputs = {
  cbt: comicIn('CBT', 'tar', 'gz', 'bz2', 'xz'),
  cbz: comicIn('CBZ', 'zip'),
  cbr: comicIn('CBR', 'rar'),
  cb7: comicIn('CB7', '7z'),
};

export type ComicFormat = keyof typeof inputs;

export const comic: DomainSpec = {
  inputs,
  targets: { pdf: PICTURE_PDF },
  allowance: 'archive',
  likeliestTarget: () => 'pdf',
  itemsOf: ({ inputs }) => setsOf(inputs),
};
