export const comicProblems = {
  'no-pages': 'This comic has no pictures in it.',
  'pages-skipped_one': '“{{name}}” is named as a picture but is not one, and was skipped.',
  'pages-skipped_other':
    '{{count, number}} files, such as “{{name}}”, are named as pictures but are not, and were skipped.',
  'unreadable-picture': '“{{name}}” is damaged or cut short, so no PDF was made. Download or copy it again.',
} as const;
