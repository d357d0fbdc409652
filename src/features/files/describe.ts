import type { TFunction } from 'i18next';
import { totalBytes } from '../../core/arithmetic';
import { formatsOf } from '../../core/bench/draft';
import { type Domain, formatLabel } from '../../core/formats/catalogue';
import type { Input } from '../../core/formats/types';
import { formatDuration, joinFacts } from '../../locales/formats';

/** "HEIC image", or "Images" for a mix of formats. */
export function describeKind(t: TFunction, domain: Domain, inputs: Input[]): string {
  const [format, ...others] = formatsOf(inputs);
  if (!format || others.length > 0) return t(`domains.${domain}.name`);
  return t(`domains.${domain}.kind`, { label: formatLabel({ domain, format }) });
}

/** "3 files · 7.4 MB · 4032 × 3024". Dimensions show when all the files share them. */
export function describeFacts(t: TFunction, inputs: Input[]): string {
  const infos = inputs.map(({ info }) => info);
  const total = (fact: 'durationSec' | 'pages' | 'entries') =>
    infos.reduce((sum, info) => sum + (info[fact] ?? 0), 0);
  const { width = 0, height = 0 } = infos[0] ?? {};
  const sameDimensions = width > 0 && infos.every((info) => info.width === width && info.height === height);
  return joinFacts([
    inputs.length > 1 && t('files.count', { count: inputs.length }),
    t('files.size', { bytes: totalBytes(inputs.map(({ file }) => file)) }),
    sameDimensions && t('files.dimensions', { width, height }),
    total('durationSec') > 0 && formatDuration(total('durationSec')),
    total('pages') > 0 && t('files.pages', { count: total('pages') }),
    total('entries') > 0 && t('files.entries', { count: total('entries') }),
  ]);
}

/** A long name loses its middle, since its number and extension are at the end. */
const LONG_NAME = /^(.{24}).{2,}(.{12})$/u;

export const shortName = (name: string): string => name.replace(LONG_NAME, '$1…$2');

/** "IMG_2041.jpg", or "IMG_2041.jpg and 2 more". */
export function describeNames(t: TFunction, first: string, count: number): string {
  const name = shortName(first);
  return count > 1 ? t('files.andMore', { name, count: count - 1 }) : name;
}
