export function sumBy<T>(items: readonly T[], amountOf: (item: T, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + amountOf(item, index), 0);
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export const totalBytes = (files: { size: number }[]): number => sumBy(files, ({ size }) => size);
