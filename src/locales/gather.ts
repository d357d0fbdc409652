type ProblemGroup = 'problems' | `${string}Problems`;

/** `A | B` as `A & B`. */
type AllOf<Union> = (Union extends unknown ? (each: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;

type Namespaces<Parts> = Omit<Parts, ProblemGroup> & {
  problems: AllOf<Parts[keyof Parts & ProblemGroup]>;
};

/** A language's namespaces. Each domain words its own problems, and they join into one. */
export function gather<Parts extends object>(parts: Parts): Namespaces<Parts> {
  const namespaces: Record<string, unknown> = {};
  const problems = {};
  for (const [name, words] of Object.entries(parts)) {
    if (name === 'problems' || name.endsWith('Problems')) Object.assign(problems, words);
    else namespaces[name] = words;
  }
  return { ...namespaces, problems } as Namespaces<Parts>;
}
