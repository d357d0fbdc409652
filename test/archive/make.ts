// Small archives, written from the formats' public descriptions, with entries that no honest tool would store.
import { buf } from 'crc-32';

export interface Item {
  name: string | Buffer;
  data?: string | Uint8Array;
  folder?: true;
  link?: string;
  hardLink?: string;
  mode?: number;
}

export const MODIFIED = Date.UTC(2021, 6, 14, 9, 26, 52) / 1000;

const crc32 = (bytes: Uint8Array) => buf(bytes) >>> 0;
const join = (...parts: (string | number[] | Uint8Array)[]) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));
const little = (width: number, ...values: number[]) =>
  values.flatMap((value) => Array.from({ length: width }, (_, i) => Math.floor(value / 256 ** i) % 256));
const unixMode = ({ folder, link, mode }: Item) =>
  folder ? 0o40000 | (mode ?? 0o755) : link ? 0o120777 : 0o100000 | (mode ?? 0o644);

export function tarHeader(
  name: string | Buffer,
  type: string,
  size: number,
  { mode = 0o644, target = '' } = {},
) {
  const block = Buffer.alloc(512);
  const octal = (value: number, digits: number) => value.toString(8).padStart(digits, '0');
  Buffer.from(name).copy(block, 0, 0, 100);
  block.write(octal(mode & 0o7777, 7), 100);
  block.write(octal(size, 11), 124);
  block.write(octal(MODIFIED, 11), 136);
  block.write(`        ${type}${target}`, 148);
  block.write('ustar\x0000', 257);
  block.write(
    `${octal(
      block.reduce((sum, byte) => sum + byte),
      6,
    )}\0`,
    148,
  );
  return block;
}

export const padded = (data: string | Uint8Array) => join(data, Buffer.alloc(-Buffer.byteLength(data) & 511));

export function paxHeader(records: Record<string, string | number>) {
  const lines = Object.entries(records).map(([key, value]) => ` ${key}=${value}\n`);
  const text = lines.map((line) => String(Buffer.byteLength(line) + 5).padStart(5, '0') + line).join('');
  return join(tarHeader('pax', 'x', Buffer.byteLength(text)), padded(text));
}

export function tar(items: Item[]) {
  const entries = items.map((item) => {
    const { name, data = '', folder, link, hardLink } = item;
    const type = folder ? '5' : link ? '2' : hardLink ? '1' : '0';
    const header = tarHeader(name, type, Buffer.byteLength(data), {
      mode: unixMode(item),
      target: link ?? hardLink,
    });
    return join(Buffer.byteLength(name) > 100 ? paxHeader({ path: String(name) }) : [], header, padded(data));
  });
  return Buffer.concat([...entries, Buffer.alloc(1024)]);
}

/** Deals the items' bytes into volumes of about `room` bytes. A part's checksum is its own until the last. */
function deal(items: Item[], dataOf: (item: Item) => Buffer, room: number) {
  const volumes = [[]];
  let left = room;
  for (const item of items) {
    const whole = dataOf(item);
    for (let at = 0, goesOn = true; goesOn;) {
      const data = whole.subarray(at, at + left);
      goesOn = at + data.length < whole.length;
      volumes.at(-1).push({
        item,
        data,
        size: whole.length,
        crc: crc32(goesOn ? data : whole),
        split: (at ? 1 : 0) + (goesOn ? 2 : 0),
      });
      at += data.length;
      left = goesOn ? room : left - data.length;
      if (goesOn) volumes.push([]);
    }
  }
  return volumes;
}

const vint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...vint(Math.floor(value / 128))];

function rar5Block(...fields: (number[] | Uint8Array)[]) {
  const header = join(vint(join(...fields).length), ...fields);
  return join(little(4, crc32(header)), header);
}

/** The volumes of a RAR 5 whose files are stored uncompressed. */
export function rar5(items: Item[], room = Infinity) {
  const volumes = deal(items, ({ data = '' }) => Buffer.from(data), room);
  return volumes.map((parts, index) => {
    const files = parts.map(({ item, data, size, crc, split }) => {
      const [name, target] = [Buffer.from(item.name), Buffer.from(item.link ?? item.hardLink ?? '')];
      const redirection = join([5, item.link ? 1 : 4, 0], vint(target.length), target);
      const extra = target.length ? join(vint(redirection.length), redirection) : [];
      const sizes = [
        vint(extra.length),
        vint(data.length),
        [item.folder ? 7 : 6],
        vint(size || target.length),
      ];
      const rest = [vint(unixMode(item)), little(4, MODIFIED, crc), [0, 1], vint(name.length), name, extra];
      return join(rar5Block([2, 3 + split * 8], ...sizes, ...rest), data);
    });
    const main = rar5Block([1, 0], volumes.length === 1 ? [0] : index === 0 ? [1] : [3, index]);
    return join('Rar!\x1a\x07\x01\0', main, ...files, rar5Block([5, 0, index < volumes.length - 1 ? 1 : 0]));
  });
}

function rar4Block(type: number, flags: number, ...fields: (number[] | Uint8Array)[]) {
  const header = join([type], little(2, flags, 7 + join(...fields).length), ...fields);
  return join(little(2, crc32(header)), header);
}

/** The same as RAR 4, with volumes that are named .rar, .r00 and so on. It stores local time. */
export function rar4(items: Item[], room = Infinity) {
  const at = new Date(MODIFIED * 1000);
  const time = (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1);
  const day = ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate();
  const volumes = deal(items, ({ data, link }) => Buffer.from(data ?? link ?? ''), room);
  return volumes.map((parts, index) => {
    const files = parts.map(({ item, data, size, crc, split }) => {
      const name = Buffer.from(item.name.replaceAll('/', '\\'));
      const facts = [little(4, data.length, size), [3], little(4, crc), little(2, time, day), [20, 0x30]];
      const flags = 0x8000 + split + (item.folder ? 0xe0 : 0);
      return join(
        rar4Block(0x74, flags, ...facts, little(2, name.length), little(4, unixMode(item)), name),
        data,
      );
    });
    const main = rar4Block(0x73, volumes.length === 1 ? 0 : index === 0 ? 0x101 : 1, Buffer.alloc(6));
    return join(
      'Rar!\x1a\x07\0',
      main,
      ...files,
      rar4Block(0x7b, index < volumes.length - 1 ? 0x4001 : 0x4000),
    );
  });
}
