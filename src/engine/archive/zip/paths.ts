/** Windows takes a backslash as a separator and ignores spaces at the end of a name. */
const SEPARATORS = /[/\\]/;
const UP = /^\.\. *$/;
const HERE = /^(\. *)?$/;
const ROOTED = /^([/\\]|[a-z]:)/i;

/** Whether any system would unpack this name outside the ZIP's folder, or refuse it for trying. */
export const escapes = (name: string): boolean =>
  ROOTED.test(name.replace(/^(\. *\/+)+/, '')) || name.split(SEPARATORS).some((part) => UP.test(part));

/** The entry's place inside the ZIP's folder. It is empty for the folder itself. */
export function pathInside(name: string): string {
  const parts: string[] = [];
  // Elsewhere a backslash is an ordinary character, so it stays one in a name that is harmless.
  for (const part of escapes(name) ? name.replace(/^[a-z]:[/\\]/i, '').split(SEPARATORS) : name.split('/')) {
    if (UP.test(part)) parts.pop();
    else if (!HERE.test(part)) parts.push(part);
  }
  return parts
    .join('/')
    .replace(/^([a-z]):/i, '$1_')
    .replaceAll('\0', '_');
}

/** "a/b" and "a" for "a/b/c". */
export function* foldersAbove(path: string): Generator<string> {
  for (let end = path.lastIndexOf('/'); end > 0; end = path.lastIndexOf('/', end - 1))
    yield path.slice(0, end);
}

/** "a/b (2).txt". */
export const numbered = (path: string, copy: number): string =>
  path.replace(/([^/])(\.[^./]+)?$/u, `$1 (${copy})$2`);

/** Many file systems ignore letter case and how accents are composed. */
const identity = (parts: string[]) => parts.join('/').normalize('NFKD').toUpperCase().toLowerCase();

/** Returns the test of whether one of these links leads to a place inside the ZIP's folder, on every system. */
export function linkCheck(linkPaths: string[]): (path: string, target: string) => boolean {
  const checks = ['/', SEPARATORS].map((separator) => {
    const partsOf = (path: string) => path.split(separator).filter((part) => !HERE.test(part));
    const links = new Set(linkPaths.map((path) => identity(partsOf(path))));
    return (path: string, target: string) =>
      staysInside([...partsOf(path).slice(0, -1), ...partsOf(target)], links);
  });
  return (path, target) =>
    /^[^\0]+$/.test(target) && !ROOTED.test(target) && checks.every((check) => check(path, target));
}

/** Past another link the real depth is unknown, so no step up is allowed from there. */
function staysInside(route: string[], links: Set<string>): boolean {
  const place: string[] = [];
  let hasPassedLink = false;
  for (const part of route) {
    if (!UP.test(part)) {
      place.push(part);
      hasPassedLink ||= links.has(identity(place));
    } else if (part !== '..' || hasPassedLink || place.pop() === undefined) return false;
  }
  return true;
}
