import { excerpt } from '../excerpt';
import { GB } from '../limits';
import { Failure, type Problem } from '../problems';
import type { DataProblem } from './problems';

type Values = NonNullable<Problem['values']>;

/** A table repeats its header in every record, and records with no key in common make a square of empty cells. */
const LONGEST_RESULT = GB;

function lineAt(text: string, offset: number): number {
  const lineEnd = /\r\n?|\n/g;
  let line = 1;
  while (lineEnd.test(text) && lineEnd.lastIndex <= offset) line += 1;
  return line;
}

/** One conversion's text and what there is to tell of it. `at` is an offset in the text, which the user is told as a line. */
export class Report {
  private warned = new Map<DataProblem, Problem>();
  private linesAbove = () => 0;
  /** How far into the text a list's items have been read. */
  reached = 0;

  /** A reader that mends the text, and keeps its lines, puts the mended one here. */
  constructor(public text: string) {}

  get warnings(): Problem[] {
    return [...this.warned.values()];
  }

  /** For whole lines of the text. It shares its warnings with this one, and counts lines as it does. */
  part(start: number, end: number): Report {
    const part = new Report(this.text.slice(start, end));
    part.warned = this.warned;
    part.linesAbove = () => lineAt(this.text, start) - 1;
    return part;
  }

  /** The first of each kind stands for all, however many rows repeat it. */
  warn(code: DataProblem, values?: Values, at?: number): void {
    if (!this.warned.has(code)) this.warned.set(code, this.problem(code, values, at));
  }

  failure(code: DataProblem, values?: Values, at?: number): Failure {
    return Failure.from(this.problem(code, values, at));
  }

  assertRoomFor(length: number): void {
    if (length > LONGEST_RESULT) throw this.failure('data-result-too-large', { limit: LONGEST_RESULT });
  }

  private problem(code: DataProblem, given: Values = {}, at?: number): Problem {
    const values: Values = at === undefined ? {} : { line: this.linesAbove() + lineAt(this.text, at) };
    for (const [name, value] of Object.entries(given))
      values[name] = typeof value === 'string' ? excerpt(value) : value;
    return { code, values };
  }
}
