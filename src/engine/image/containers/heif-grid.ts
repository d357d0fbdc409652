// Writes a HEIF whose picture is a grid of tiles, by ISO/IEC 23008-12.
import type { Size } from '../../../core/image/geometry';
import { ascii, big, type Bytes, joined, lengthOf, type Parts, toUtf8 } from '../../io/bytes';
import { writeExif } from '../metadata/exif';
import type { Metadata } from '../metadata/metadata';
import type { Item } from './heif-items';

const BRANDS: Partial<Record<string, string>> = { av01: 'avif', hvc1: 'heic' };
/** What a reader must understand to show an item. */
const ESSENTIAL = { types: ['av1C', 'hvcC', 'irot', 'imir'], flag: 0x80 };
/** What the tiles have that is also said of the whole. */
const SHARED_TYPES = ['colr', 'pixi'];
const GRID_ID = 1;

type Property = Item['properties'][number];

interface Grid {
  size: Size;
  tile: Size;
  /** The kind of item that each tile is, and the properties that all have. */
  coding: Pick<Item, 'type' | 'properties'>;
  /** Row by row. Those at the edges are as large as the others. */
  tiles: Parts;
  /** Of the whole, such as a turn. */
  properties?: Property[];
}

interface Entry {
  /** Its type, an empty name, and any content type. */
  names: string;
  data: Bytes;
  properties: Property[];
}

const box = (type: string, ...content: Parts) =>
  joined([big(4, 8 + lengthOf(content)), ascii(type), ...content]);
/** One that starts with a version and flags, all zero. */
const fullBox = (type: string, ...content: Parts) => box(type, big(4, 0), ...content);

export function writeHeifGrid(grid: Grid, metadata: Metadata): Parts {
  const entries = entriesOf(grid, metadata);
  const brand = BRANDS[grid.coding.type] ?? '';
  const fileType = box('ftyp', ascii(`${brand}\0\0\0\0${brand}mif1miaf`));
  const data = entries.map((entry) => entry.data);
  const header = (dataAt: number) => [
    fileType,
    metaBox(entries, grid.tiles.length, dataAt),
    big(4, 8 + lengthOf(data)),
    ascii('mdat'),
  ];
  return [...header(lengthOf(header(0))), ...data];
}

/** The grid, then its tiles, then the blocks that describe it. */
function entriesOf(
  { size, tile, coding, tiles, properties = [] }: Grid,
  { icc, exif, xmp }: Metadata,
): Entry[] {
  const [rows, columns] = [Math.ceil(size.height / tile.height), Math.ceil(size.width / tile.width)];
  const own = [
    { type: 'ispe', data: big(4, 0, size.width, size.height) },
    ...(icc ? [{ type: 'colr', data: joined([ascii('prof'), icc]) }] : []),
    ...coding.properties.filter(({ type }) => SHARED_TYPES.includes(type)),
    ...properties,
  ];
  const layout = joined([big(1, 0, 0, rows - 1, columns - 1), big(2, size.width, size.height)]);
  return [
    { names: 'grid\0', data: layout, properties: own },
    ...tiles.map((data) => ({ names: `${coding.type}\0`, data, properties: coding.properties })),
    ...(exif ? [{ names: 'Exif\0', data: joined([big(4, 0), writeExif(exif)]), properties: [] }] : []),
    ...(xmp ? [{ names: 'mime\0application/rdf+xml\0', data: toUtf8(xmp), properties: [] }] : []),
  ];
}

function metaBox(entries: Entry[], tileCount: number, dataAt: number): Bytes {
  const items = entries.map((entry, i) => ({ ...entry, id: GRID_ID + i }));
  const [tiles, blocks] = [items.slice(1, 1 + tileCount), items.slice(1 + tileCount)];
  const all = [...new Set(items.flatMap(({ properties }) => properties))];
  const numberOf = (property: Property) =>
    all.indexOf(property) + 1 + (ESSENTIAL.types.includes(property.type) ? ESSENTIAL.flag : 0);

  // The second version of an entry, flagged as hidden unless it is the grid.
  const infos = items.map(({ id, names }) =>
    box('infe', big(1, 2, 0, 0, Number(id !== GRID_ID)), big(2, id, 0), ascii(names)),
  );
  const places = items.flatMap(({ id, data: { length } }) => [
    big(2, id, 0, 1),
    big(4, (dataAt += length) - length, length),
  ]);
  const associations = items
    .slice(0, 1 + tileCount)
    .flatMap(({ id, properties }) => [big(2, id), big(1, properties.length, ...properties.map(numberOf))]);
  const fourByteOffsetsAndLengths = 0x4400;
  return fullBox(
    'meta',
    fullBox('hdlr', big(4, 0), ascii('pict'), big(4, 0, 0, 0), ascii('\0')),
    fullBox('pitm', big(2, GRID_ID)),
    fullBox('iloc', big(2, fourByteOffsetsAndLengths, items.length), ...places),
    fullBox('iinf', big(2, items.length), ...infos),
    fullBox(
      'iref',
      box('dimg', big(2, GRID_ID, tileCount, ...tiles.map(({ id }) => id))),
      ...blocks.map(({ id }) => box('cdsc', big(2, id, 1, GRID_ID))),
    ),
    box(
      'iprp',
      box('ipco', ...all.map(({ type, data }) => box(type, data))),
      fullBox('ipma', big(4, 1 + tileCount), ...associations),
    ),
  );
}
