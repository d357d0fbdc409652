export const picturePdf = {
  presetHints: {
    small: 'Bilder reichen fürs Handydisplay',
    medium: 'Bilder reichen für jeden Bildschirm',
    high: 'Bilder reichen zum Drucken',
  },
  pageSize: 'Seitenformat',
  fit: 'Wie Bild',
  a4: 'A4',
  letter: 'Letter',
  fitHint: 'Jede Seite hat das Format ihres Bildes.',
  paperHint: 'Jedes Bild wird auf einer passend gedrehten Seite zentriert. Nichts wird abgeschnitten.',
  order: 'Reihenfolge',
} as const;

export const reorder = {
  hint: 'Halten und ziehen oder antippen und die Pfeile nutzen.',
  place: '{{name}}, {{place, number}} von {{total, number}}',
  earlier: 'Nach vorn',
  later: 'Nach hinten',
  sortByName: 'Nach Namen',
} as const;
