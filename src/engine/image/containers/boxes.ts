import { Failure } from '../../../core/problems';
import { type Bytes, textAt, viewOf } from '../../io/bytes';
import { fileInMemory, type PictureFile, requireRange } from './picture-file';

const HEADER_BYTES = 8;
const LENGTH = { toTheEnd: 0, follows: 1 };

/** A box of the ISO base media format, on which HEIC, AVIF, CR3 and JPEG XL are built. */
export interface Box {
  type: string;
  /** Of its content. */
  offset: number;
  read(): Promise<Bytes>;
}

/** With `last`, the rest of the file is not walked once that box is found. */
export async function boxesOf(file: PictureFile, last?: string): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = 0; at + HEADER_BYTES <= file.size && !(last && boxes.at(-1)?.type === last);) {
    const header = await file.read(at, HEADER_BYTES);
    const [stated, type] = [viewOf(header).getUint32(0), textAt(header, 4)];
    const offset = at + HEADER_BYTES * (stated === LENGTH.follows ? 2 : 1);
    let end = stated === LENGTH.toTheEnd ? file.size : at + stated;
    if (stated === LENGTH.follows)
      end = at + Number(viewOf(await file.read(at + HEADER_BYTES, 8)).getBigUint64(0));

    // Some phones append data of their own, which is not a box.
    if ((end < offset || end > file.size) && type !== 'mdat' && boxes.some((box) => box.type === 'mdat'))
      break;
    if (end < offset) throw new Failure('damaged');
    requireRange(file, end, 0);
    boxes.push({ type, offset, read: () => file.read(offset, end - offset) });
    at = end;
  }
  return boxes;
}

export const boxesIn = (content: Bytes | undefined, skip = 0): Promise<Box[]> =>
  boxesOf(fileInMemory(content?.subarray(skip) ?? new Uint8Array()));

export const findBox = async (boxes: Box[], wanted: string): Promise<Bytes | undefined> =>
  boxes.find(({ type }) => type === wanted)?.read();

/** The content at a path of boxes within boxes, such as "mdia/hdlr". */
export async function findInside(content: Bytes | undefined, path: string): Promise<Bytes | undefined> {
  for (const type of path.split('/')) content = await findBox(await boxesIn(content), type);
  return content;
}

/** Reads a box's fields in turn. Each call takes a big-endian number of so many bytes. */
export function fieldsOf(content: Bytes): (bytes: number) => number {
  const view = viewOf(content);
  let at = 0;
  return (bytes) => {
    let value = 0;
    for (const end = at + bytes; at < end; at += 1) value = value * 256 + view.getUint8(at);
    return value;
  };
}
