import { UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { viewOf } from '../../io/bytes';
import type { Description } from './description';
import { type PictureFile, requireRange } from './picture-file';

const TGA = { bytes: 18, typeAt: 2, widthAt: 12, heightAt: 14, depthAt: 16, flagsAt: 17, alphaBits: 0x0f };
const TGA_TYPES = { plain: [1, 2, 3], runLength: [9, 10, 11] };

export async function describeTga(file: PictureFile): Promise<Description> {
  const header = viewOf(await file.read(0, TGA.bytes));
  const [type, depth] = [header.getUint8(TGA.typeAt), header.getUint8(TGA.depthAt)];
  const [width, height] = [header.getUint16(TGA.widthAt, true), header.getUint16(TGA.heightAt, true)];
  if (TGA_TYPES.plain.includes(type)) requireRange(file, TGA.bytes, (width * height * depth) / 8);
  else if (!TGA_TYPES.runLength.includes(type)) throw new Failure('damaged');
  const hasAlpha = depth === 32 || (header.getUint8(TGA.flagsAt) & TGA.alphaBits) > 0;
  return { width, height, orientation: UPRIGHT, hasAlpha, metadata: {} };
}
