import { attempt } from '../../outcome';
import type { UnitEntry } from '../categories';
import { readSize } from '../sizes/look-up';
import type { Dialect } from './dialect';
import { extract, layoutsOf } from './layouts';
import { likelyTarget } from './likely-target';

/** Reads "men's shoe EU 43 to US". Sizes are those of shoes unless the phrase names clothing. */
export function readSizePhrase(text: string, dialect: Dialect): UnitEntry | undefined {
  const kind = extract(text, dialect.sizeCategories(), dialect);
  const { id: variant, rest } = extract(kind.rest, dialect.variants('clothing'), dialect);
  const category = kind.id === 'clothing' || variant === 'shirts' ? 'clothing' : 'shoes';
  const wearer = category === 'shoes' && variant === 'babies' ? 'children' : variant;
  const systems = dialect.units(category);

  for (const { given, target } of layoutsOf(rest, dialect)) {
    const { id: from, rest: value } = extract(given, systems, dialect);
    if (!from || attempt(() => readSize(value, dialect.notation)).problem) continue;
    const to = target === undefined ? likelyTarget(category, from) : systems.idOf(target);
    if (to) return { category, variant: wearer, value, from, to };
  }
  return undefined;
}
