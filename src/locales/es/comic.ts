export const comicProblems = {
  'no-pages': 'Este cómic no contiene imágenes.',
  'pages-skipped_one': '“{{name}}” tiene nombre de imagen pero no lo es, y se omitió.',
  'pages-skipped_many':
    '{{count, number}} de archivos, como “{{name}}”, tienen nombre de imagen pero no lo son, y se omitieron.',
  'pages-skipped_other':
    '{{count, number}} archivos, como “{{name}}”, tienen nombre de imagen pero no lo son, y se omitieron.',
  'unreadable-picture':
    '“{{name}}” está dañado o incompleto, así que no se creó el PDF. Vuelve a descargarlo o copiarlo.',
} as const;
