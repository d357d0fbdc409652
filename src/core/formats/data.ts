import { fromUtf8 } from '../bytes';
import { type DataFormat, sniff, SNIFFED_LENGTH, startsAsJson } from '../data/sniff';
import type { DomainSpec, FileHead, InputFormat, Target } from './types';

export type { DataProblem } from '../data/problems';

const EXTENSIONS: Record<DataFormat, string[]> = {
  csv: ['csv', 'tsv', 'tab'],
  json: ['json', 'jsonc', 'jsonl', 'ndjson', 'geojson'],
  yaml: ['yaml', 'yml'],
};

/** Names that say nothing of the content. Web sites hand out tables of text as "xls". */
const VAGUE_EXTENSIONS = ['', 'bin', 'dat', 'data', 'xls'];
const PROSE_EXTENSIONS = ['txt', 'text', 'md', 'log'];

export const DATA_FORMATS = Object.keys(EXTENSIONS) as DataFormat[];

/** Almost any text is a table of one column, and YAML too. So the name decides, unless the content is plainly JSON. */
export function dataFormatOf({ bytes, extension }: FileHead): DataFormat | null {
  const text = fromUtf8(bytes.subarray(0, SNIFFED_LENGTH));
  const named = DATA_FORMATS.find((format) => EXTENSIONS[format].includes(extension));
  if (named === 'yaml') return named;
  if (named === 'csv') return startsAsJson(text) ? 'json' : named;
  if (named === 'json') return /^\s*[[{]/.test(text) ? named : (sniff(text) ?? named);
  if (VAGUE_EXTENSIONS.includes(extension)) return /[\0\ufffd](?!$)/.test(text) ? null : sniff(text);
  return !PROSE_EXTENSIONS.includes(extension) && startsAsJson(text) ? 'json' : null;
}

export const dataTargets: Record<DataFormat, Target> = {
  csv: { label: 'CSV', extension: 'csv', mime: 'text/csv', options: [] },
  json: { label: 'JSON', extension: 'json', mime: 'application/json', options: ['readNumbers'] },
  yaml: { label: 'YAML', extension: 'yaml', mime: 'application/yaml', options: ['readNumbers'] },
};

export const likeliestDataTarget = (format: string | undefined): DataFormat =>
  format === 'json' ? 'csv' : 'json';

const input = (format: DataFormat): InputFormat => ({
  label: dataTargets[format].label,
  matches: (head) => dataFormatOf(head) === format,
});

/** Text has no signature, so this domain comes after those that have one. */
export const data: DomainSpec = {
  inputs: { csv: input('csv'), json: input('json'), yaml: input('yaml') },
  targets: dataTargets,
  likeliestTarget: ([first]) => likeliestDataTarget(first?.info.format),
  hasOptions: (inputs) => inputs.length === 0 || inputs.some(({ info }) => info.format === 'csv'),
};
