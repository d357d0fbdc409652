export const textProblems = {
  'text-undecodable':
    'This text is not in UTF-8, so its letters cannot be told. Save it as UTF-8 and pick it again.',
  'text-blank': 'This text holds nothing but spaces.',
  'glyphs-missing_one': 'The app’s fonts lack this character, which shows as an empty box: {{characters}}',
  'glyphs-missing_other':
    'The app’s fonts lack {{count, number}} characters, which show as empty boxes, such as: {{characters}}',
} as const;
