import { Failure } from '../../../core/problems';
import { type Bytes, textAt } from '../../io/bytes';
import { type Box, boxesIn, fieldsOf, findBox } from './boxes';

/** The version and flags that start most boxes. */
const VERSION_BYTES = 4;
const IN_ITEM_DATA = 1;

/** A picture, a tile or a block of metadata in a HEIF file. */
export interface Item {
  id: number;
  type: string;
  hidden: boolean;
  /** Its name and content type. */
  label: string;
  extents: { offset: number; length: number }[];
  properties: { type: string; data: Bytes }[];
  /** The items that it refers to, by the kind of reference. */
  references: Partial<Record<string, number[]>>;
}

type Items = Map<number, Item>;

export async function readItems(meta: Box): Promise<{ primary: Item; items: Item[] }> {
  const boxes = await boxesIn(await meta.read(), VERSION_BYTES);
  const [info, locations, primaryId] = await Promise.all(
    ['iinf', 'iloc', 'pitm'].map((type) => findBox(boxes, type)),
  );
  if (!info || !locations || !primaryId) throw new Failure('damaged');

  const items = await listItems(info);
  const itemData = boxes.find(({ type }) => type === 'idat');
  locate(items, locations, meta.offset + VERSION_BYTES + (itemData?.offset ?? 0));
  await attachProperties(items, await boxesIn(await findBox(boxes, 'iprp')));
  await attachReferences(items, await findBox(boxes, 'iref'));

  const { version, next } = versioned(primaryId);
  const primary = items.get(next(version === 0 ? 2 : 4));
  if (!primary) throw new Failure('damaged');
  return { primary, items: [...items.values()] };
}

function versioned(content: Bytes) {
  const next = fieldsOf(content);
  return { version: next(1), flags: next(3), next };
}

async function listItems(info: Bytes): Promise<Items> {
  const items: Items = new Map();
  for (const box of await boxesIn(info, VERSION_BYTES + (info[0] === 0 ? 2 : 4))) {
    const entry = await box.read();
    const { version, flags, next } = versioned(entry);
    const idBytes = version < 3 ? 2 : 4;
    const id = next(idBytes);
    const text = textAt(entry, VERSION_BYTES + idBytes + 2);
    const names = { type: text.slice(0, 4), label: text.slice(4) };
    items.set(id, { id, ...names, hidden: (flags & 1) === 1, extents: [], properties: [], references: {} });
  }
  return items;
}

function locate(items: Items, locations: Bytes, itemDataAt: number) {
  const { version, next } = versioned(locations);
  const widths = next(2);
  const [offsetBytes, lengthBytes, baseBytes] = [widths >> 12, (widths >> 8) & 15, (widths >> 4) & 15];
  const indexBytes = version > 0 ? widths & 15 : 0;
  const idBytes = version < 2 ? 2 : 4;
  if (lengthBytes === 0) throw new Failure('damaged');

  for (let left = next(idBytes); left > 0; left -= 1) {
    const item = items.get(next(idBytes));
    const start = version > 0 && (next(2) & 15) === IN_ITEM_DATA ? itemDataAt : 0;
    next(2);
    const base = start + next(baseBytes);
    for (let extents = next(2); extents > 0; extents -= 1) {
      next(indexBytes);
      const extent = { offset: base + next(offsetBytes), length: next(lengthBytes) };
      item?.extents.push(extent);
    }
  }
}

async function attachProperties(items: Items, boxes: Box[]) {
  const properties = await boxesIn(await findBox(boxes, 'ipco'));
  for (const associations of boxes.filter(({ type }) => type === 'ipma')) {
    const { version, flags, next } = versioned(await associations.read());
    for (let left = next(4); left > 0; left -= 1) {
      const item = items.get(next(version === 0 ? 2 : 4));
      for (let count = next(1); count > 0; count -= 1) {
        const property = properties[(flags & 1 ? next(2) & 0x7fff : next(1) & 0x7f) - 1];
        if (property) item?.properties.push({ type: property.type, data: await property.read() });
      }
    }
  }
}

async function attachReferences(items: Items, references: Bytes | undefined) {
  const idBytes = references?.[0] === 0 ? 2 : 4;
  for (const box of await boxesIn(references, VERSION_BYTES)) {
    const next = fieldsOf(await box.read());
    const item = items.get(next(idBytes));
    if (item) item.references[box.type] = Array.from({ length: next(2) }, () => next(idBytes));
  }
}
