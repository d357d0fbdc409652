import { evaluate } from '../../numbers/expression';
import { normalise, type Notation } from '../../numbers/notation';
import { attempt } from '../../outcome';
import { Failure } from '../../problems';
import type { Chart } from './charts';

const LABEL = /^(?:\d?X*[SL]|M|NB|[\d.]+[CYTM]|[\d.]+-[\d.]+)$/;

export const sizesIn = (chart: Chart | undefined, system: string): string[] =>
  chart?.[system]?.split(/\s+/) ?? [];

/** A size as the charts write it: "9½" and "9,5" are "9.5", and "2xl" is "XXL". */
export function readSize(typed: string, notation: Notation): string {
  const text = normalise(typed, notation.decimal);
  const label = text.toUpperCase().replaceAll(' ', '').replaceAll(',', '.').replace(/^2X/, 'XX');
  if (LABEL.test(label)) return label;
  const { value } = attempt(() => evaluate(text, notation));
  if (!value) throw new Failure('size-invalid');
  return value.toString();
}

/** All that a size can stand for: an M covers two numbers, and children's shoes count to 13 and start again. */
export function equivalentSize(chart: Chart, size: string, from: string, to: string): string {
  const [own, other] = [sizesIn(chart, from), sizesIn(chart, to)];
  const fits = own.includes(size)
    ? (label: string) => label === size
    : (label: string) => label.match(/[\d.]+/g)?.includes(size);
  const found = other.filter((_, place) => fits(own[place] ?? ''));
  if (found.length === 0) throw new Failure('no-equivalent');
  return [...new Set(found)].join(' / ');
}
