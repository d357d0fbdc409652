// A page is cut along its white space, again and again: into columns where it has them, and otherwise into bands.
import { heightOf, type Phrase, shareLine } from './phrases';

/** In line heights. */
const NARROWEST_GUTTER = 0.5;
const SECTION_GAP = 1.8;
/** Columns with shorter or fewer lines than this are a table's, which is read across. */
const PROSE = { widthInLineHeights: 9, lines: 4 };

export type Line = Phrase[];

export function inReadingOrder(phrases: Phrase[], isRightToLeft: boolean): Line[] {
  const parts = columnsOf(phrases, isRightToLeft) ?? sectionsOf(phrases);
  return parts.length > 1 ? parts.flatMap((part) => inReadingOrder(part, isRightToLeft)) : linesOf(phrases);
}

function columnsOf(phrases: Phrase[], isRightToLeft: boolean): Phrase[][] | undefined {
  const strips = isRightToLeft ? stripsOf(phrases).reverse() : stripsOf(phrases);
  for (let cut = 1; cut < strips.length; cut += 1) {
    const [first, rest] = [strips.slice(0, cut).flat(), strips.slice(cut).flat()];
    if (isDrawnBefore(first, rest) || strips.slice(cut - 1, cut + 1).every(isProse)) return [first, rest];
  }
  return undefined;
}

/** Groups, from the left, that gaps part from top to bottom. */
function stripsOf(phrases: Phrase[]): Phrase[][] {
  const strips: Phrase[][] = [];
  let right = -Infinity;
  for (const phrase of phrases.toSorted((a, b) => a.left - b.left)) {
    if (phrase.left - right > NARROWEST_GUTTER * heightOf(phrase)) strips.push([]);
    strips.at(-1)?.push(phrase);
    right = Math.max(right, phrase.right);
  }
  return strips;
}

/** Two blocks of several lines, side by side, that the page itself draws one after the other. */
function isDrawnBefore(first: Phrase[], rest: Phrase[]): boolean {
  const last = first.reduce((latest, { index }) => Math.max(latest, index), 0);
  return rest.every(({ index }) => index > last) && [first, rest].every((block) => linesOf(block).length > 1);
}

function isProse(column: Phrase[]): boolean {
  const long = column.filter(
    (phrase) => phrase.right - phrase.left >= PROSE.widthInLineHeights * heightOf(phrase),
  );
  return long.length >= Math.max(PROSE.lines, linesOf(column).length / 2);
}

/** Runs of lines through which one gutter goes, and the single lines between them. */
function sectionsOf(phrases: Phrase[]): Phrase[][] {
  const sections: Phrase[][] = [];
  /** The section so far, reduced to one phrase a strip, so that a long table takes no longer a line than a short one. */
  let outline: Phrase[] = [];
  let bottom = -Infinity;
  for (const line of linesOf(phrases)) {
    const isNear = line.some((phrase) => phrase.top - bottom < SECTION_GAP * heightOf(phrase));
    const strips = stripsOf([...outline, ...line]);
    const goesOn = isNear && (strips.length > 1 || (outline.length === 1 && stripsOf(line).length === 1));
    if (goesOn) sections.at(-1)?.push(...line);
    else sections.push([...line]);
    outline = (goesOn ? strips : stripsOf(line)).map(spanOf);
    bottom = Math.max(...line.map((phrase) => phrase.bottom));
  }
  return sections;
}

const spanOf = (strip: Phrase[]) =>
  strip.reduce((span, { right }) => ({ ...span, right: Math.max(span.right, right) }));

function linesOf(phrases: Phrase[]): Line[] {
  const lines: [Phrase, ...Phrase[]][] = [];
  for (const phrase of phrases.toSorted((a, b) => a.top - b.top)) {
    const line = lines.at(-1);
    if (line?.every((other) => shareLine(other, phrase))) line.push(phrase);
    else lines.push([phrase]);
  }
  return lines;
}
