export const comicProblems = {
  'no-pages': 'Dieser Comic enthält keine Bilder.',
  'pages-skipped_one': '„{{name}}“ ist nur dem Namen nach ein Bild und wurde übersprungen.',
  'pages-skipped_other':
    '{{count, number}} Dateien, etwa „{{name}}“, sind nur dem Namen nach Bilder und wurden übersprungen.',
  'unreadable-picture':
    '„{{name}}“ ist beschädigt oder unvollständig, daher wurde kein PDF erstellt. Lade oder kopiere die Datei erneut.',
} as const;
