import type { ArchiveProblem } from '../../../core/formats/archive';
import type { Problem } from '../../../core/problems';
import { escapes, foldersAbove, numbered, pathInside } from './paths';

/** Gives each entry a path of its own inside the ZIP, and notes what the user should hear about. */
export class Places {
  private readonly taken = new Set<string>();
  private readonly folders = new Set<string>();
  private readonly lastCopy = new Map<string, number>();
  private readonly notes = new Map<ArchiveProblem, { name: string; count: number }>();

  /** Where the name leads, whether or not that is free. */
  pathOf(name: string): string {
    const path = pathInside(name);
    if (path && escapes(name)) this.note('entries-moved-inside', name);
    for (const folder of foldersAbove(path)) {
      if (this.folders.has(folder)) break;
      this.folders.add(folder);
    }
    return path;
  }

  /** Takes the path for a folder, unless it has been listed already. */
  claimFolder(path: string): boolean {
    const isNew = path !== '' && !this.taken.has(path);
    this.taken.add(path);
    return isNew;
  }

  /** Takes the path, or the first numbered one that is free. */
  claim(path: string): string {
    const wanted = path || '_';
    let [free, copy] = [wanted, this.lastCopy.get(wanted) ?? 1];
    while (this.taken.has(free) || this.folders.has(free)) free = numbered(wanted, ++copy);
    if (free !== wanted) {
      this.lastCopy.set(wanted, copy);
      this.note('entries-renamed', free);
    }
    this.taken.add(free);
    return free;
  }

  note(code: ArchiveProblem, name: string): void {
    const note = this.notes.get(code) ?? { name, count: 0 };
    this.notes.set(code, { ...note, count: note.count + 1 });
  }

  /** One for each kind of note, with the first name and the count. */
  get warnings(): Problem[] {
    return [...this.notes].map(([code, values]) => ({ code, values }));
  }
}
