const collator = new Intl.Collator('en', { numeric: true });

/** The extension is left out, so that "7.png" comes before "7a.jpg" and "7-2.jpg". */
const partsOf = (path: string) =>
  path
    .replace(/\.\w+$/, '')
    .split(/[/\\]/)
    .filter((part) => part !== '.');

/** Orders paths as people count, a folder at a time and whatever the letter case: 1, 2, 10. */
export function byNaturalOrder(a: string, b: string): number {
  const [first, second] = [partsOf(a), partsOf(b)];
  const orders = first.map((part, index) => collator.compare(part, second[index] ?? ''));
  return orders.find(Boolean) ?? (first.length - second.length || collator.compare(a, b));
}
