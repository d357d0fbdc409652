import { Failure } from '../problems';
import { archive, type ArchiveProblem, containers } from './archive';
import { audio, type AudioProblem } from './audio';
import { comic, type ComicProblem } from './comic';
import { data, type DataProblem } from './data';
import { image, type ImageProblem } from './image';
import type { Options } from './options';
import { pdf, type PdfProblem } from './pdf';
import { text, type TextProblem } from './text';
import type { DomainSpec, FileHead, Input, Order, Target } from './types';
import { video, type VideoProblem } from './video';

/** Every format that the app knows. Recognition tries domains in this order. */
export const catalogue = { image, audio, video, comic, archive, pdf, data, text } satisfies Record<
  string,
  DomainSpec
>;

export type Domain = keyof typeof catalogue;
export type DomainProblems = [
  ImageProblem,
  AudioProblem,
  VideoProblem,
  ComicProblem,
  ArchiveProblem,
  PdfProblem,
  DataProblem,
  TextProblem,
];

export const DOMAINS = Object.keys(catalogue) as Domain[];

export function recognise(head: FileHead): { domain: Domain; format: string } | null {
  // A tar starts with a file's name, which can look like any signature.
  for (const domain of containers.tar.matches(head) ? (['comic', 'archive'] as const) : DOMAINS) {
    const found = Object.entries(catalogue[domain].inputs).find(([, input]) => input.matches(head));
    if (found) return { domain, format: found[0] };
  }
  return null;
}

export function formatLabel({ domain, format }: { domain: Domain; format: string }): string {
  const { inputs, codecs } = catalogue[domain];
  return inputs[format]?.label ?? codecs?.[format] ?? format;
}

export function targetOf(domain: Domain, target: string): Target {
  const found = Object.entries(catalogue[domain].targets).find(([id]) => id === target);
  if (!found) throw new Failure('wrong-target', { target });
  return found[1];
}

/** Keeps the options that the target takes. */
export function optionsFor(target: Target, options: Options): Options {
  return Object.fromEntries(
    target.options.flatMap((key) => (options[key] === undefined ? [] : [[key, options[key]]])),
  );
}

export function itemsOf(domain: Domain, order: Order): Input[][] {
  return catalogue[domain].itemsOf?.(order) ?? order.inputs.map((input) => [input]);
}

/** Splits a mixed pick into its domains, in the order in which they first appear. */
export function byDomain(inputs: Input[]): { domain: Domain; inputs: Input[] }[] {
  const domains = new Set(inputs.map(({ info }) => info.domain));
  return [...domains].map((domain) => ({
    domain,
    inputs: inputs.filter(({ info }) => info.domain === domain),
  }));
}
