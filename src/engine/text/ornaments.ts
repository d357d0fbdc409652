import { toUtf8 } from '../io/bytes';
import type { PdfFileWriter } from '../pdf/write/file-writer';
import type { Ornament } from './shape';
import { UNITS_AN_EM } from './typeface';

export const ornamentName = ({ face, glyph }: Ornament): string => `${face.name}G${glyph.id}`;

/** Writes the glyph's outline as a form one em large. Resolves to the number of its object. */
export function embedOrnament(file: PdfFileWriter, { face, glyph }: Ornament): Promise<number> {
  let pen = [0, 0];
  const steps = glyph.path.commands.map(({ command, args }) => {
    const points = args.map(face.scaled);
    const start = pen;
    pen = points.slice(-2);
    if (command === 'quadraticCurveTo') return `${cubicOf(start, points).join(' ')} c`;
    return `${points.join(' ')} ${{ moveTo: 'm', lineTo: 'l', bezierCurveTo: 'c', closePath: 'h' }[command]}`;
  });
  const { minX, minY, maxX, maxY } = face.font.bbox;
  const unit = 1 / UNITS_AN_EM;
  const frame = `/BBox[${[minX, minY, maxX, maxY].map(face.scaled).join(' ')}]/Matrix[${unit} 0 0 ${unit} 0 0]`;
  return file.addStream(`/Subtype/Form${frame}`, toUtf8(`${steps.join('\n')} f`));
}

/** PDF has only cubic curves. Their control points lie two thirds of the way to a quadratic's one. */
function cubicOf([x0 = 0, y0 = 0]: number[], [cx = 0, cy = 0, x = 0, y = 0]: number[]): number[] {
  return [x0 + 2 * cx, y0 + 2 * cy, x + 2 * cx, y + 2 * cy, 3 * x, 3 * y].map((sum) => Math.round(sum / 3));
}
