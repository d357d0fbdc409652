// Sizes as shops sell them. docs/units.md names the chart that each was checked against.

export type SizeSystem =
  'sizeEu' | 'sizeUs' | 'sizeUk' | 'sizeFr' | 'sizeIt' | 'sizeJp' | 'sizeCm' | 'sizeLetter';
export type Wearer = 'women' | 'men' | 'shirts' | 'children' | 'babies';

/** Each system's sizes from small to large, divided by spaces. Sizes in the same place are equivalent. */
export type Chart = Partial<Record<string, string>>;

type Charts = Partial<Record<Wearer, Partial<Record<SizeSystem, string>>>>;

const SHOES: Charts = {
  women: {
    sizeEu: '35 35.5 36 36.5 37 37.5 38 38.5 39 39.5 40 40.5 41 41.5 42 42.5 43',
    sizeUs: '4  4.5  5  5.5  6  6.5  7  7.5  8  8.5  9  9.5  10 10.5 11 11.5 12',
    sizeUk: '2  2.5  3  3.5  4  4.5  5  5.5  6  6.5  7  7.5  8  8.5  9  9.5  10',
    sizeCm: '21 21.5 22 22.5 23 23.5 24 24.5 25 25.5 26 26.5 27 27.5 28 28.5 29',
  },
  men: {
    sizeEu:
      '37 37.5 38 38.5 39-39.5 40   40.5 41-41.5 42 42.5 43 44   44.5 45   45.5 46-46.5 47 47.5 48-48.5 49   49.5',
    sizeUs:
      '5  5.5  6  6.5  7       7.5  8    8.5     9  9.5  10 10.5 11   11.5 12   12.5    13 13.5 14      14.5 15',
    sizeUk:
      '4  4.5  5  5.5  6       6.5  7    7.5     8  8.5  9  9.5  10   10.5 11   11.5    12 12.5 13      13.5 14',
    sizeCm:
      '23 23.5 24 24.5 25      25.5 26   26.5    27 27.5 28 28.5 29   29.5 30   30.5    31 31.5 32      32.5 33',
  },
  children: {
    sizeEu: `17 18 18-19 19 19-20 20 20-21 21 22 22-23 23 23-24 24 25 25-26 26 27
      27-28 28 28-29 29-30 30 31 31-32
      32 32-33 33 33-34 34 34-35 35-36 36 36-37 37 38 38-39 39-40`,
    sizeUs: `2C 2.5C 3C 3.5C 4C 4.5C 5C 5.5C 6C 6.5C 7C 7.5C 8C 8.5C 9C 9.5C 10C
      10.5C 11C 11.5C 12C 12.5C 13C 13.5C
      1Y 1.5Y 2Y 2.5Y 3Y 3.5Y 4Y 4.5Y 5Y 5.5Y 6Y 6.5Y 7Y`,
    sizeUk: `1.5 2 2.5 3 3.5 4 4.5 5 5.5 6 6.5 7 7.5 8 8.5 9 9.5
      9.5 10 10.5 11 11.5 12 12.5
      13 13.5 1 1.5 2 2.5 3 3.5 4 4.5 5 5.5 6`,
    sizeCm: `8.5 9 9.5 10 10.5 11 11.5 12 12.5 13 13.5 14 14.5 15 15.5 16 16
      16.5 17 17.5 18 18.5 19 19.5
      19.5 20 20.5 21 21 21.5 22 22.5 23 23.5 23.5 24 24.5`,
  },
};

const CLOTHING: Charts = {
  women: {
    sizeEu: '30 32 34 36 38 40 42 44 46 48 50',
    sizeUs: '0  2  4  6  8  10 12 14 16 18 20',
    sizeUk: '4  6  8  10 12 14 16 18 20 22 24',
    sizeFr: '32 34 36 38 40 42 44 46 48 50 52',
    sizeIt: '36 38 40 42 44 46 48 50 52 54 56',
    sizeJp: '3  5  7  9  11 13 15 17 19 21 23',
    sizeLetter: 'XS XS XS S S M M L L XL XL',
  },
  men: {
    sizeEu: '42 44 46 48 50 52 54 56 58 60 62',
    sizeUs: '32 34 36 38 40 42 44 46 48 50 52',
    sizeUk: '32 34 36 38 40 42 44 46 48 50 52',
    sizeLetter: 'XS S S M M L L XL XL XXL XXL',
  },
  shirts: {
    sizeEu: '36 37   38 39   40    41 42   43 44   45-46',
    sizeUs: '14 14.5 15 15.5 15.75 16 16.5 17 17.5 18',
    sizeUk: '14 14.5 15 15.5 15.75 16 16.5 17 17.5 18',
  },
  children: {
    sizeEu: '92    98  104 110 116 122 128 134 140  146   152',
    sizeUs: '2T    3T  4T  5   6   7   8   9   10   11    12',
    sizeUk: '1.5-2 2-3 3-4 4-5 5-6 6-7 7-8 8-9 9-10 10-11 11-12',
  },
  babies: {
    sizeEu: '50 56  62  68  74   80    86',
    sizeUs: 'NB 3M  6M  9M  12M  18M   24M',
    sizeUk: '0  0-3 3-6 6-9 9-12 12-18 18-24',
  },
};

export type SizeCategory = 'shoes' | 'clothing';

export const CHARTS: Record<SizeCategory, Partial<Record<string, Chart>>> = {
  shoes: SHOES,
  clothing: CLOTHING,
};
