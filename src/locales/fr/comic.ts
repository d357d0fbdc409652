export const comicProblems = {
  'no-pages': 'Cette BD ne contient aucune image.',
  'pages-skipped_one': '« {{name}} » porte un nom d’image sans en être une et a été ignoré.',
  'pages-skipped_many':
    '{{count, number}} de fichiers, dont « {{name}} », portent un nom d’image sans en être et ont été ignorés.',
  'pages-skipped_other':
    '{{count, number}} fichiers, dont « {{name}} », portent un nom d’image sans en être et ont été ignorés.',
  'unreadable-picture':
    '« {{name}} » est endommagé ou incomplet : aucun PDF n’a été créé. Téléchargez-le ou copiez-le à nouveau.',
} as const;
