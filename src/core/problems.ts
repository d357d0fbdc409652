import type { DomainProblems } from './formats/catalogue';
import type { ToolProblem } from './tools/problems';
import type { UnitProblem } from './units/problems';

type CommonProblem =
  | 'empty-file'
  | 'unknown-format'
  | 'truncated'
  | 'damaged'
  | 'source-missing'
  | 'file-too-large'
  | 'not-enough-memory'
  | 'not-enough-space'
  | 'wrong-target'
  | 'cannot-read'
  | 'cannot-write'
  | 'no-webassembly'
  | 'bad-output'
  | 'interrupted'
  | 'engine-stopped'
  | 'needs-app'
  | 'unexpected';

/** A code that two groups declare would show one the other's words. It is left out, so no use of it compiles. */
type DeclaredOnce<Groups extends string[], Earlier = never> = Groups extends [
  infer First,
  ...infer Later extends string[],
]
  ? Exclude<First, Earlier | Later[number]> | DeclaredOnce<Later, Earlier | First>
  : never;

export type ProblemCode = DeclaredOnce<[CommonProblem, ...DomainProblems, UnitProblem, ToolProblem]>;

/** A failure or a warning. It is stored and crosses the engine link as it is; screens turn it into words. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
}

/** An error whose cause can be told to the user. */
export class Failure extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, values?: Problem['values']) {
    super(values ? `${code} ${JSON.stringify(values)}` : code);
    this.problem = values ? { code, values } : { code };
  }

  static from({ code, values }: Problem): Failure {
    return new Failure(code, values);
  }
}

export function problemOf(error: unknown): Problem {
  if (error instanceof Failure) return error.problem;
  return { code: 'unexpected', values: { detail: error instanceof Error ? error.message : String(error) } };
}
