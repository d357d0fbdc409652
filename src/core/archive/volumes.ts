import { stemOf } from '../formats/file-name';
import type { Input } from '../formats/types';

/** What a volume's name says about its set. Volumes count from 1. */
interface VolumeName {
  stem: string;
  number: number;
  /** The name of another volume of the set. */
  sibling(number: number): string;
}

/** A browser or file manager adds " (1)" to a second download. */
const COPY_MARK = / ?\(\d+\)(?=(\.\w+)?$)/;
/** "a.part02.rar" and "a.7z.002". */
const COUNTED = [/^(.*)([._ -]part)(\d+)(\.\w+)$/i, /^(.*)(\.7z\.)(\d{3})()$/i];
/** Old RAR sets run "a.rar", "a.r00" to "a.r99", then "a.s00". */
const LETTERED = /\.([r-z])(\d\d)$/i;
const FIRST_LETTER = 'r'.charCodeAt(0);

export function readVolumeName(fileName: string): VolumeName {
  const name = fileName.replace(COPY_MARK, '');
  const [, stem = stemOf(name), mark, digits, ending] =
    COUNTED.map((form) => form.exec(name)).find(Boolean) ?? [];
  if (digits) {
    const sibling = (number: number) =>
      `${stem}${mark}${String(number).padStart(digits.length, '0')}${ending}`;
    return { stem, number: Number(digits), sibling };
  }
  const [, letter, rest] = LETTERED.exec(name.toLowerCase()) ?? [];
  return {
    stem,
    number: letter ? (letter.charCodeAt(0) - FIRST_LETTER) * 100 + Number(rest) + 2 : 1,
    sibling: (number) => `${stem}.${number === 1 ? 'rar' : letteredExtension(number - 2)}`,
  };
}

function letteredExtension(count: number): string {
  return String.fromCharCode(FIRST_LETTER + Math.floor(count / 100)) + String(count % 100).padStart(2, '0');
}

/** Groups volumes into their sets, each in order. An archive that is whole stays alone, whatever its name. */
export function setsOf(inputs: Input[]): Input[][] {
  const setName = ({ file, info }: Input) =>
    `${info.format}/${readVolumeName(file.name).stem.normalize().toLowerCase()}`;
  const belongTogether = (a: Input, b: Input) =>
    !!a.info.volume && !!b.info.volume && a.info.volume !== b.info.volume && setName(a) === setName(b);

  const sets: Input[][] = [];
  for (const input of inputs) {
    const set = sets.find((members) => members.every((member) => belongTogether(member, input)));
    if (set) set.push(input);
    else sets.push([input]);
  }
  return sets.map((set) => set.sort((a, b) => (a.info.volume ?? 0) - (b.info.volume ?? 0)));
}

/** The first number that an ordered set lacks, which is the one after its last when it has no gap. */
export function firstLacking(numbers: (number | undefined)[]): number {
  const gap = numbers.findIndex((number = 1, index) => number !== index + 1);
  return (gap < 0 ? numbers.length : gap) + 1;
}
