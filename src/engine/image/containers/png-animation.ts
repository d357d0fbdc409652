import { big, type Bytes, type Parts, viewOf } from '../../io/bytes';
import type { FramePlacing, StoredFrame } from './description';
import type { PictureFile } from './picture-file';
import { dataOf, HEADER, loadedChunks, PALETTE_CHUNKS, pngChunk, pngFile, storedChunks } from './png-chunks';

const CONTROL = {
  widthAt: 4,
  heightAt: 8,
  xAt: 12,
  yAt: 16,
  delayAt: 20,
  perSecondAt: 22,
  disposalAt: 24,
  blendAt: 25,
};
const DISPOSALS = ['keep', 'clear', 'restore'] as const;
const SEQUENCE_BYTES = 4;

export async function pngFrames(file: PictureFile): Promise<StoredFrame[]> {
  const chunks = await loadedChunks(file);
  const layout = (await storedChunks(chunks, ['IHDR'])).map((header) =>
    dataOf(header).subarray(HEADER.depthAt),
  );
  const palette = await storedChunks(chunks, PALETTE_CHUNKS);
  const frames: (FramePlacing & { data: Parts })[] = [];
  for (const chunk of chunks) {
    if (chunk.type === 'fcTL') frames.push({ ...placingOf(await chunk.data()), data: [] });
    if (chunk.type === 'IDAT' || chunk.type === 'fdAT')
      frames
        .at(-1)
        ?.data.push(dataOf(await chunk.checked()).subarray(chunk.type === 'fdAT' ? SEQUENCE_BYTES : 0));
  }
  return frames.map(({ data, ...placing }) => {
    const header = pngChunk('IHDR', big(4, placing.rect.width, placing.rect.height), ...layout);
    return { ...placing, still: pngFile([...header, ...palette, ...pngChunk('IDAT', ...data)]) };
  });
}

function placingOf(control: Bytes): FramePlacing {
  const view = viewOf(control);
  return {
    rect: {
      x: view.getUint32(CONTROL.xAt),
      y: view.getUint32(CONTROL.yAt),
      width: view.getUint32(CONTROL.widthAt),
      height: view.getUint32(CONTROL.heightAt),
    },
    delayMs: (1000 * view.getUint16(CONTROL.delayAt)) / (view.getUint16(CONTROL.perSecondAt) || 100),
    disposal: DISPOSALS[view.getUint8(CONTROL.disposalAt)] ?? 'keep',
    blends: view.getUint8(CONTROL.blendAt) === 1,
  };
}

/** The chunks of an animation whose frames' `still`s are their compressed rows. */
export function pngAnimationChunks(frames: StoredFrame[], plays: number): Parts {
  let sequence = 0;
  const chunks = frames.flatMap(({ rect, delayMs, disposal, blends, still }, i) => {
    const perSecond = delayMs > 0xffff ? 100 : 1000;
    const control = [
      big(4, sequence++, rect.width, rect.height, rect.x, rect.y),
      big(2, Math.round((delayMs * perSecond) / 1000), perSecond),
      big(1, DISPOSALS.indexOf(disposal), Number(blends)),
    ];
    const data = i === 0 ? pngChunk('IDAT', ...still) : pngChunk('fdAT', big(4, sequence++), ...still);
    return [...pngChunk('fcTL', ...control), ...data];
  });
  return [...pngChunk('acTL', big(4, frames.length, plays)), ...chunks];
}
