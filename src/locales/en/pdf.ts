export const pdfProblems = {
  'pdf-password':
    'This PDF needs a password. Open it in a PDF reader, save a copy without one, and pick that.',
  'too-many-pages': 'This comes to more than the limit of {{limit, number}} pages. Use a smaller part of it.',
  'bad-page-range': '“{{range}}” is not a range of pages. Write them like 1-3, 5, 8-.',
  'no-such-page_one': 'There is no page {{page}}. This PDF has {{count, number}} page.',
  'no-such-page_other': 'There is no page {{page}}. This PDF has {{count, number}} pages.',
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
