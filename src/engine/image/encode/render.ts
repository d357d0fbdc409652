import type { Expectation } from '../../../core/engine/contract';
import { targetOf } from '../../../core/formats/catalogue';
import { areaOf, orientedSize, type Size } from '../../../core/image/geometry';
import { defaultQuality } from '../../../core/image/quality';
import { SEARCHED_QUALITY, searchQuality } from '../../../core/image/size-search';
import { KB } from '../../../core/limits';
import { lengthOf, type Parts } from '../../io/bytes';
import { mapAhead } from '../../workers/ahead';
import type { Encoding } from '../codecs/encode-file';
import type { Page } from '../containers/description';
import { type TiffPage, writeTiff } from '../containers/tiff-write';
import { pagesAtOnce } from '../memory';
import { encodeAnimation, staysAnimated } from './animation';
import { heicStraightToJpeg } from './heic-to-jpeg';
import { encodeTiffPage } from './lossless';
import type { Commission } from './plan';
import { preparePage } from './prepare';
import { encodeStill } from './still';

/** Below this a smaller picture looks better than a coarser one. */
const LOWEST_QUALITY_BEFORE_SHRINKING = 40;
/** Bytes fall more slowly than area does, and aiming short saves another round. */
const SHRINKING_MARGIN = 0.92;

/** One output file. */
export interface Rendition {
  parts: Parts;
  size: Size;
  expect?: Expectation;
}

/** The file that a page becomes, within the named size where it can be. A TIFF takes all the pages. */
export async function render(commission: Commission, page: Page): Promise<Rendition> {
  const { options, task } = commission;
  const limit = (options.targetKB ?? Infinity) * KB;
  let shrink = 1;
  let result = await attempt(commission, page, shrink);
  while (lengthOf(result.parts) > limit && options.allowSmallerDimensions && areaOf(result.size) > 1) {
    shrink *= SHRINKING_MARGIN * Math.sqrt(limit / lengthOf(result.parts));
    result = await attempt(commission, page, shrink);
  }
  if (shrink < 1) task.warn('picture-made-smaller', { ...result.size });
  if (lengthOf(result.parts) > limit) task.warn('picture-over-size', { size: lengthOf(result.parts), limit });
  return result;
}

function qualityFor({ target, options }: Commission): Encoding['quality'] {
  const { quality, targetKB, allowSmallerDimensions } = options;
  if (!targetKB || !targetOf('image', target).options.includes('quality'))
    return quality ?? defaultQuality(target);
  const highest = quality ?? SEARCHED_QUALITY.highest;
  const lowest = allowSmallerDimensions ? LOWEST_QUALITY_BEFORE_SHRINKING : SEARCHED_QUALITY.lowest;
  return { maxBytes: targetKB * KB, lowest: Math.min(lowest, highest), highest };
}

async function attempt(commission: Commission, page: Page, shrink: number): Promise<Rendition> {
  const { subject, target, task } = commission;
  const { animation } = subject;
  const quality = qualityFor(commission);
  if (target === 'tiff') return renderTiff(commission, shrink);

  if (animation && staysAnimated(subject, target)) {
    const encode = (tried: number) => encodeAnimation(commission, animation, tried, shrink);
    const result = await (typeof quality === 'number'
      ? encode(quality)
      : searchQuality(quality, { encode, bytesOf: ({ parts }) => lengthOf(parts) }));
    return { ...result, expect: { frames: animation.frameCount } };
  }

  const straight =
    target === 'jpeg' && typeof quality === 'number' && (await heicStraightToJpeg(commission, quality));
  if (straight) return { parts: straight, size: orientedSize(page, page.orientation) };

  const prepared = await preparePage(commission, page, shrink);
  return { size: prepared.size, parts: await encodeStill(prepared, target, quality, task) };
}

async function renderTiff(commission: Commission, shrink: number): Promise<Rendition> {
  const { subject, task } = commission;
  const pages: (TiffPage & { size: Size })[] = [];
  const encoded = mapAhead(subject.pages, pagesAtOnce(subject, task), async (page) => {
    const prepared = await preparePage(commission, page, shrink);
    return { ...(await encodeTiffPage(prepared, task)), size: prepared.size };
  });
  for await (const page of encoded) task.progress(pages.push(page) / subject.pages.length);
  const expect = subject.pages.length > 1 ? { pages: subject.pages.length } : {};
  return { parts: writeTiff(pages), size: pages[0]?.size ?? subject, expect };
}
