import { targetOf } from '../../../core/formats/catalogue';
import { type Framing, framingOf } from '../../../core/image/framing';
import { longSideOf, orientedSize, scaled, type Size, wholeOf } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Page } from '../containers/description';
import { type Decoded, uprightPixels } from '../decode/decoded';
import { decodePage } from '../decode/page';
import { drawSvg } from '../decode/svg';
import { type Draft, draftOf } from '../draft';
import type { Metadata } from '../metadata/metadata';
import { frameCountOf, requireWithinLimits } from '../subject';
import { type Commission, planColours, planMetadata } from './plan';
import { TRAITS } from './targets';

/** How much of a picture's work is done once it is decoded. */
const DECODED_SHARE = 0.6;

/** A picture that is ready for its encoder. */
export interface Prepared extends Draft {
  isOpaque: boolean;
  metadata: Metadata;
}

/** `shrink` makes the result smaller than the options ask, to reach a named size. */
function framingFor({ subject, options }: Commission, upright: Size, shrink = 1): Framing {
  const framing = framingOf(upright, options, subject.format === 'svg');
  return { ...framing, size: scaled(framing.size, shrink) };
}

/** The size of each page's result. Refuses, before any work, one that is past a limit. */
export function resultSizes(commission: Commission): Size[] {
  const { subject, target } = commission;
  const sizes = subject.pages.map(
    (page) => framingFor(commission, orientedSize(page, page.orientation)).size,
  );
  requireWithinLimits(sizes, frameCountOf(subject));
  const { longestSide: limit = Infinity } = TRAITS[target];
  if (sizes.some((size) => longSideOf(size) > limit))
    throw new Failure('side-too-long', { format: targetOf('image', target).label, limit });
  return sizes;
}

export async function preparePage(commission: Commission, page: Page, shrink = 1): Promise<Prepared> {
  const { subject, target, task } = commission;
  if (subject.format === 'svg') {
    const { crop, turns, size } = framingFor(commission, page, shrink);
    const drawn = await drawSvg(subject, orientedSize(size, { mirrored: false, turns }), crop);
    return prepare(commission, page, uprightPixels(drawn, page), { crop: wholeOf(drawn), turns, size });
  }
  const progress = (fraction: number) => task.progress((DECODED_SHARE * fraction) / subject.pages.length);
  const isToBeFlattened = TRAITS[target].transparency === 'none';
  const decoded = await decodePage(subject, page, task, { progress, isToBeFlattened });
  progress(1);
  return prepareDecoded(commission, page, decoded, shrink);
}

export function prepareDecoded(
  commission: Commission,
  page: Page,
  decoded: Decoded,
  shrink: number,
): Prepared {
  return prepare(
    commission,
    page,
    decoded,
    framingFor(commission, orientedSize(decoded.picture, decoded.orientation), shrink),
  );
}

function prepare(commission: Commission, page: Page, decoded: Decoded, framing: Framing): Prepared {
  const { recolouring, icc, isOpaque } = planColours(commission, page, decoded);
  const metadata = {
    ...planMetadata(commission, page, framing, !!(recolouring.hdr ?? recolouring.fromProfile)),
    icc,
  };
  return { ...draftOf(decoded, framing, recolouring), isOpaque, metadata };
}
