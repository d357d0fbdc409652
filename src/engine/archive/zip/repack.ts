import { KiB, LIMITS, MiB } from '../../../core/limits';
import { Failure, type Problem } from '../../../core/problems';
import { type Archive, type Content, type Entry, gather, type Progress } from '../entry';
import { decodeName, encodeName } from '../names';
import { createTally } from '../tally';
import type { Batcher } from './batcher';
import { escapes, linkCheck, pathInside } from './paths';
import { Places } from './places';
import type { ZipItem } from './records';

const LONGEST_TARGET_BYTES = 4 * KiB;
/** A file up to this size is held while its copies are made. A larger one takes a walk for each. */
const LARGEST_HELD_BYTES = 32 * MiB;

/** Of the limit. Fewer entries say little about the rest. */
const TELLING_SHARE = 0.05;

/** A file in the ZIP, and the entry that its bytes come from. */
interface Placed {
  item: ZipItem;
  source: { index: number; size: number | undefined };
  /** False while it waits to be copied. */
  isWritten: boolean;
}

/** The same for two names of one file, such as "./a" and "a", but not for "../a", which only ends up there. */
const keyOf = (name: string) => (escapes(name) ? name : pathInside(name));

/** Decides what becomes of each entry of an archive, and passes the result on to be compressed. */
export class Repacker {
  private readonly places = new Places();
  private readonly files = new Map<string, Placed>();
  /** They wait for the end, since whether one is safe depends on the others. */
  private readonly links = new Map<string, Entry>();
  /** What is still to be written with an entry's bytes, by its index. A ZIP has no hard links. */
  private readonly copies = new Map<number, ZipItem[]>();
  private readonly count: ReturnType<typeof createTally>;

  constructor(
    private readonly batcher: Batcher,
    freeBytes: number,
  ) {
    this.count = createTally(freeBytes);
  }

  /** Resolves to the warnings. */
  async repack(archive: Archive, onProgress: Progress): Promise<Problem[]> {
    await this.placeAll(archive, onProgress);
    while (this.copies.size > 0) {
      let index = 0;
      await archive.walk((entry) => this.copy(entry, index++), onProgress);
    }
    this.writeLinks();
    return this.places.warnings;
  }

  /** A tar does not declare its entries. Where it heads for the limit, the rest are counted first, which is quicker. */
  private async placeAll(archive: Archive, onProgress: Progress) {
    let [seen, placed, done] = [0, 0, 0];
    const headsForLimit = () =>
      !archive.names && seen > LIMITS.archiveEntries * Math.max(done / 2, TELLING_SHARE);
    await archive.walk(
      (entry) => (seen++ > placed || headsForLimit() ? undefined : this.place(entry, placed++)),
      (fraction) => seen === placed && onProgress((done = fraction)),
    );
    if (placed === seen) return;
    seen = 0;
    await archive.walk((entry) => (seen++ < placed ? undefined : this.place(entry, placed++)), onProgress);
  }

  private place(entry: Entry, index: number): Content | undefined {
    const path = this.places.pathOf(entry.name);
    if (entry.kind === 'file')
      return this.batcher.open(this.placeFile(entry, path, { index, size: entry.size }), entry.size);
    if (entry.kind === 'link') return this.placeLink(entry);
    if (entry.kind === 'hard-link') this.placeHardLink(entry, path);
    else if (entry.kind === 'device') this.places.note('devices-left-out', entry.name);
    else if (this.places.claimFolder(path)) this.batcher.add(itemOf(entry, 'folder', path));
    return undefined;
  }

  private placeFile(entry: Entry, path: string, source: Placed['source']): ZipItem {
    this.count({ bytes: source.size });
    const key = keyOf(entry.name);
    const earlier = this.files.get(key);
    // A tar that was added to holds a name twice, and the later is the current one.
    const item = itemOf(entry, 'file', earlier ? this.moveAside(earlier) : this.places.claim(path));
    this.files.set(key, { item, source, isWritten: entry.kind === 'file' });
    return item;
  }

  /** Gives a file a numbered path, and returns the one that it had. */
  private moveAside({ item, source, isWritten }: Placed): string {
    const { path } = item;
    if (isWritten) this.planCopy(source, { ...item, path: this.places.claim(path) });
    else item.path = this.places.claim(path);
    return path;
  }

  private placeLink(entry: Entry): Content | undefined {
    const key = keyOf(entry.name);
    if (entry.target !== undefined) return void this.links.set(key, entry);
    if ((entry.size ?? 0) > LONGEST_TARGET_BYTES) throw new Failure('damaged');
    return gather((target) => this.links.set(key, { ...entry, target: decodeName(target) }));
  }

  private placeHardLink(entry: Entry, path: string) {
    const [key, target] = [keyOf(entry.name), keyOf(entry.target ?? '')];
    const [file, link] = [this.files.get(target), this.links.get(target)];
    if (target === key) return;
    if (file) this.planCopy(file.source, this.placeFile(entry, path, file.source));
    else if (link) this.links.set(key, { ...link, name: entry.name });
    else this.places.note('links-left-out', entry.name);
  }

  private planCopy({ index }: Placed['source'], item: ZipItem) {
    const items = this.copies.get(index) ?? [];
    items.push(item);
    this.copies.set(index, items);
  }

  private copy({ size = Infinity }: Entry, index: number): Content | undefined {
    const waiting = this.copies.get(index) ?? [];
    const items = waiting.splice(0, size > LARGEST_HELD_BYTES ? 1 : waiting.length);
    if (waiting.length === 0) this.copies.delete(index);
    if (items.length > 1) return gather((bytes) => items.forEach((item) => this.batcher.add(item, bytes)));
    return items[0] && this.batcher.open(items[0], size);
  }

  private writeLinks() {
    const links = [...this.links.values()].map((entry) => ({
      path: pathInside(entry.name),
      entry,
      target: entry.target ?? '',
    }));
    const keep = (candidates: typeof links) => {
      const leadsInside = linkCheck(candidates.map(({ path }) => path));
      return candidates.filter(({ path, entry, target }) => {
        const isSafe = target.length <= LONGEST_TARGET_BYTES && leadsInside(path, target);
        if (!isSafe) this.places.note('links-left-out', entry.name);
        return isSafe;
      });
    };
    // A link that has to take another path can change where the others lead.
    const placed = keep(links).map((link) => ({ ...link, path: this.places.claim(link.path) }));
    for (const { path, entry, target } of keep(placed))
      this.batcher.add(itemOf(entry, 'link', path), encodeName(target).bytes);
  }
}

function itemOf({ mode, modified }: Entry, kind: ZipItem['kind'], path: string): ZipItem {
  return { path, kind, mode, modified };
}
