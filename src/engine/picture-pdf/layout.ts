import type { Options } from '../../core/formats/options';
import { type Orientation, orientedRect, orientedSize, type Size } from '../../core/image/geometry';
import { PAPER, POINTS_AN_INCH } from '../../core/pdf/paper';
import type { DocumentPage } from '../image/document-pages';

/** The sides of a page that every reader accepts, in points. */
const SIDE = { shortest: 3, longest: 14_400 };
/** Less is a placeholder, such as 1, rather than a measure. */
const LOWEST_REAL_DPI = 20;

type Picture = Pick<DocumentPage, 'width' | 'height' | 'orientation' | 'dpi' | 'fullSize'>;

/** The page's size in points, and the matrix that draws the picture upright and centred on it. */
export function layOut(
  picture: Picture,
  pageSize: NonNullable<Options['pageSize']>,
): { page: Size; matrix: number[] } {
  const natural = orientedSize(sizeInPoints(picture), picture.orientation);
  const page = pageSize === 'fit' ? acceptable(natural) : turnedLike(natural, PAPER[pageSize]);
  const scale = Math.min(page.width / natural.width, page.height / natural.height);
  const [width, height] = [natural.width * scale, natural.height * scale];

  const [origin, right, up] = [
    corner(0, 1, picture.orientation),
    corner(1, 1, picture.orientation),
    corner(0, 0, picture.orientation),
  ];
  const axis = ({ x, y }: typeof origin) => [(x - origin.x) * width, (y - origin.y) * height];
  const start = [(page.width - width) / 2 + origin.x * width, (page.height - height) / 2 + origin.y * height];
  return { page, matrix: [...axis(right), ...axis(up), ...start] };
}

/** Without a resolution, a pixel is a point. */
function sizeInPoints({ dpi, fullSize, ...size }: Picture): Size {
  const { width, height } = fullSize ?? size;
  if (!dpi || Math.min(dpi.x, dpi.y) < LOWEST_REAL_DPI) return { width, height };
  return { width: (width * POINTS_AN_INCH) / dpi.x, height: (height * POINTS_AN_INCH) / dpi.y };
}

function acceptable({ width, height }: Size): Size {
  const scale = Math.min(1, SIDE.longest / Math.max(width, height));
  return { width: Math.max(width * scale, SIDE.shortest), height: Math.max(height * scale, SIDE.shortest) };
}

const turnedLike = (picture: Size, paper: Size): Size =>
  picture.width > picture.height ? { width: paper.height, height: paper.width } : paper;

/** Where a corner of the stored picture is shown. Pictures count rows from the top, and PDF from the bottom. */
function corner(x: number, y: number, orientation: Orientation) {
  const shown = orientedRect({ x, y, width: 0, height: 0 }, { width: 1, height: 1 }, orientation);
  return { x: shown.x, y: 1 - shown.y };
}
