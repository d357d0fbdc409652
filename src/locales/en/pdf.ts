export const pdfProblems = {
  'pdf-password':
    'This PDF needs a password. Open it in a PDF reader, save a copy without one, and pick that.',
  'too-many-pages': 'This comes to more than the limit of {{limit, number}} pages. Use a smaller part of it.',
  'bad-page-range': '“{{range}}” is not a range of pages. Write them like 1-3, 5, 8-.',
  'no-such-page_one': 'There is no page {{page}}. This PDF has {{count, number}} page.',
  'no-such-page_other': 'There is no page {{page}}. This PDF has {{count, number}} pages.',
  'page-too-large':
    'At this resolution, page {{page}} is over the limit of {{limit, number}} megapixels. Choose a lower one.',
} as const;
