export const pdf = {
  section: 'PDF',
  tool: 'Tool',
  tools: {
    fromImages: 'Images to PDF',
    toImages: 'PDF to images',
    merge: 'Merge',
    split: 'Split',
    rotate: 'Rotate',
    compress: 'Compress',
    fromText: 'Text to PDF',
    toText: 'PDF to text',
  },
  toolHints: {
    fromImages: 'A page for each photo',
    toImages: 'A JPEG or PNG of each page',
    merge: 'Join PDFs in your order',
    split: 'By ranges, or page by page',
    rotate: 'All pages, or single ones',
    compress: 'Small enough to send',
    fromText: 'From a file or pasted text',
    toText: 'Reads scanned pages too',
  },

  page: 'Page {{page, number}}',
  pageNumber: '{{page, number}}',
  pages: 'Pages',
  allPages: 'All, or such as 1-3, 7',
  pagesHint: 'Tap pages to use only those',
  chosen: 'Chosen',
  resolution: 'Resolution',
  dpi: '{{dpi, number}} dpi',
  scanLanguage: 'Language of scanned pages',
  languages: { any: 'Automatic', eng: 'English', deu: 'German', fra: 'French', spa: 'Spanish' },

  presetHints: {
    none: 'The file is only packed more tightly. Nothing loses quality.',
    small: 'Pictures suit a phone’s screen. Text stays text.',
    medium: 'Pictures suit any screen. Text stays text.',
    high: 'Pictures suit printing. Text stays text.',
    size: 'Pictures stay as sharp as your size allows. Text stays text.',
  },

  order: 'Order of the files',
  mergeNeedsTwo: 'Add at least one more PDF to merge.',
  mergeOrder: 'Files are joined in the order in which they are picked.',

  splitBy: 'Split by',
  eachPage: 'Each page',
  byRanges: 'Ranges',
  ranges: 'A PDF for each range',
  rangesExample: 'Such as 1-3, 4-',
  rangesMissing: 'Enter at least one range.',
  splitHint: 'Tap a page to start a new part there',
  part: 'Part {{number, number}}',
  makes_one: 'Makes {{count, number}} PDF',
  makes_other: 'Makes {{count, number}} PDFs',

  rotateHint: 'Tap a page to turn it alone',
  degrees: '{{degrees, number}}°',

  text: 'Text',
  textPlaceholder: 'Type or paste it here',
  pickTextFile: 'Pick a text file',
  continue: 'Continue',
} as const;

export const pdfProblems = {
  'pdf-password':
    'This PDF needs a password. Open it in a PDF reader, save a copy without one, and pick that.',
  'too-many-pages': 'This comes to more than the limit of {{limit, number}} pages. Use a smaller part of it.',
  'bad-page-range': '“{{range}}” is not a range of pages. Write them like 1-3, 5, 8-.',
  'no-such-page_one': 'There is no page {{page}}. This PDF has {{count, number}} page.',
  'no-such-page_other': 'There is no page {{page}}. This PDF has {{count, number}} pages.',
  'page-damaged':
    'Page {{page}} of {{name}} is damaged. Use another copy of the file, or leave that page out.',
  'page-too-large': 'Page {{page}} is too large for a JPEG at this resolution. Choose a lower one, or PNG.',
  'links-dropped_one': '{{count, number}} link led to a page in another part, and was left out.',
  'links-dropped_other': '{{count, number}} links led to pages in other parts, and were left out.',
  'signature-dropped':
    'A digital signature holds only for the file that was signed, so the new PDF has none.',
  'restrictions-dropped':
    'The original’s restrictions on printing, copying or editing are not in the new PDF.',
  'dynamic-form-dropped':
    'This form is drawn by Adobe Reader alone (XFA), and is not in the new PDF. Print it to a PDF from there first.',
  'already-compact': 'This PDF could not be made smaller at this setting, so the result is an exact copy.',
  'pdf-above-target':
    'The smallest this PDF can be made is {{size, bytes}}, which is above your size. Split it to get smaller files.',
  'no-text-found':
    'No text was found on these pages. Scans can be read in English, German, French and Spanish.',
  'recognition-unsure_one':
    'Page {{pages}} was hard to read, so check its text. Scans can be read in English, German, French and Spanish.',
  'recognition-unsure_other':
    'Pages {{pages}} were hard to read, so check their text. Scans can be read in English, German, French and Spanish.',
} as const;
