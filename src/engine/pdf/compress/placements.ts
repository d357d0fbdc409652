import type { Size } from '../../../core/image/geometry';
import { contentOf, nameOf, tokensIn } from '../objects/content';
import type { Dict } from '../objects/values';

/** The part of a transformation that scales and turns. */
type Stretch = [a: number, b: number, c: number, d: number];
type Placement = [picture: Dict, stretch: Stretch];

const NO_STRETCH: Stretch = [1, 0, 0, 1];
const MATRIX_OPERANDS = 6;

function times([a = 1, b = 0, c = 0, d = 1]: number[], [e, f, g, h]: Stretch): Stretch {
  return [a * e + b * g, a * f + b * h, c * e + d * g, c * f + d * h];
}

/** The largest size in points at which the pages draw each picture. */
export function shownSizes(pages: Dict[]): Map<Dict, Size> {
  const sizes = new Map<Dict, Size>();
  const inForms = new Map<Dict, Placement[]>();

  function within(holder: Dict, inherited?: Dict): Placement[] {
    const known = inForms.get(holder);
    if (known) return known;
    inForms.set(holder, []);
    const resources = holder.dict('Resources') ?? inherited;
    const placements = drawnBy(holder, resources).flatMap(([object, outer]): Placement[] =>
      object.get('Subtype') === 'Form'
        ? within(object, resources).map(([picture, inner]) => [picture, times(inner, outer)])
        : [[object, outer]],
    );
    inForms.set(holder, largestOfEach(placements));
    return within(holder);
  }

  for (const page of pages) {
    const unit = page.number('UserUnit') ?? 1;
    for (const [picture, [a, b, c, d]] of within(page)) {
      const { width = 0, height = 0 } = sizes.get(picture) ?? {};
      sizes.set(picture, {
        width: Math.max(width, Math.hypot(a, b) * unit),
        height: Math.max(height, Math.hypot(c, d) * unit),
      });
    }
  }
  return sizes;
}

const largestOfEach = (placements: Placement[]) => [
  ...new Map(placements.sort(([, a], [, b]) => Math.hypot(...a) - Math.hypot(...b))),
];

/** The pictures and forms that a page's or a form's own content draws. */
function drawnBy(holder: Dict, resources: Dict | undefined): Placement[] {
  const objects = resources?.dict('XObject');
  if (!objects?.size) return [];
  const drawn: Placement[] = [];
  const saved: Stretch[] = [];
  const operands: string[] = [];
  let stretch = times(holder.list('Matrix').map(Number), NO_STRETCH);
  for (const [token] of tokensIn(contentOf(holder) ?? '')) {
    if (token === 'q') saved.push(stretch);
    else if (token === 'Q') stretch = saved.pop() ?? stretch;
    else if (token === 'cm') stretch = times(operands.map(Number), stretch);
    else if (token === 'Do')
      for (const object of objects.dicts(nameOf(operands.at(-1) ?? ''))) drawn.push([object, stretch]);
    else if (operands.push(token) > MATRIX_OPERANDS) operands.shift();
  }
  return drawn;
}
