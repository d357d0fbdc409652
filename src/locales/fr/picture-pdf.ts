export const picturePdf = {
  presetHints: {
    small: 'Images adaptées à un téléphone',
    medium: 'Images adaptées à tout écran',
    high: 'Images adaptées à l’impression',
  },
  pageSize: 'Format de page',
  fit: 'Ajusté',
  a4: 'A4',
  letter: 'Lettre US',
  fitHint: 'Chaque page prend le format de son image.',
  paperHint: 'Chaque image est centrée sur une page orientée en conséquence. Rien n’est coupé.',
  order: 'Ordre des pages',
} as const;

export const reorder = {
  hint: 'Maintenez et faites glisser, ou touchez et utilisez les flèches.',
  place: '{{name}}, {{place, number}} sur {{total, number}}',
  earlier: 'Placer avant',
  later: 'Placer après',
  sortByName: 'Trier par nom',
} as const;
