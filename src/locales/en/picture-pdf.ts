export const picturePdf = {
  presetHints: {
    small: 'Pictures suit a phone’s screen',
    medium: 'Pictures suit any screen',
    high: 'Pictures suit printing',
  },
  pageSize: 'Page size',
  fit: 'Fit',
  a4: 'A4',
  letter: 'Letter',
  fitHint: 'Each page takes the shape of its picture.',
  paperHint: 'Each picture is centred on a page, turned to suit it. Nothing is cut off.',
  order: 'Page order',
} as const;

export const reorder = {
  hint: 'Hold and drag, or tap one and use the arrows.',
  place: '{{name}}, {{place, number}} of {{total, number}}',
  earlier: 'Move earlier',
  later: 'Move later',
  sortByName: 'Sort by name',
} as const;
