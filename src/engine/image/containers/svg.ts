import { scaled, type Size, UPRIGHT } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import { textAt } from '../../io/bytes';
import type { Description } from './description';
import type { PictureFile } from './picture-file';

export const SVG_TYPE = 'image/svg+xml';
const PIXELS_A_UNIT: Partial<Record<string, number>> = {
  '': 1,
  px: 1,
  in: 96,
  cm: 96 / 2.54,
  mm: 96 / 25.4,
  pt: 96 / 72,
  pc: 16,
  em: 16,
  ex: 8,
};
/** What CSS gives a picture that states no size. */
const DEFAULT_SIZE = { width: 300, height: 150 };

/** An inert tree: it runs no script and loads nothing. XHR, unlike DOMParser, honours the declared encoding. */
export async function parseSvg(file: PictureFile): Promise<SVGSVGElement> {
  const bytes = await file.whole();
  const url = URL.createObjectURL(new Blob([bytes], { type: SVG_TYPE }));
  const request = new XMLHttpRequest();
  request.open('GET', url);
  request.responseType = 'document';
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.send();
  });
  URL.revokeObjectURL(url);

  const root = request.responseXML?.documentElement;
  if (root instanceof SVGSVGElement) return root;
  throw new Failure(/<\/(\w+:)?svg\s*>/.test(textAt(bytes)) ? 'damaged' : 'truncated');
}

function lengthOf(svg: SVGSVGElement, side: keyof Size): number | undefined {
  const [, amount, unit = ''] = /^([\d.e+-]*\d)\s*(\D*)$/i.exec(svg.getAttribute(side)?.trim() ?? '') ?? [];
  const pixels = Number(amount) * (PIXELS_A_UNIT[unit.toLowerCase()] ?? 0);
  return pixels > 0 ? pixels : undefined;
}

/** In CSS pixels, not rounded. */
export function naturalSize(svg: SVGSVGElement): Size {
  const box = svg.viewBox.baseVal;
  const shape = box.width > 0 && box.height > 0 ? box : DEFAULT_SIZE;
  const [width, height] = [lengthOf(svg, 'width'), lengthOf(svg, 'height')];
  const scale = width ? width / shape.width : (height ?? shape.height) / shape.height;
  return { width: width ?? shape.width * scale, height: height ?? shape.height * scale };
}

export async function describeSvg(file: PictureFile): Promise<Description> {
  const svg = await parseSvg(file);
  const hasLinks = [...svg.querySelectorAll('image')].some(({ href }) => !/^\s*(data:|$)/.test(href.baseVal));
  return {
    ...scaled(naturalSize(svg), 1),
    orientation: UPRIGHT,
    hasAlpha: true,
    metadata: {},
    losses: hasLinks ? ['linked-pictures-skipped'] : [],
  };
}
