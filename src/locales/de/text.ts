export const textProblems = {
  'text-undecodable':
    'Dieser Text ist nicht in UTF-8 codiert, daher sind seine Zeichen nicht erkennbar. Speichere ihn als UTF-8 und wähle ihn erneut aus.',
  'text-blank': 'Dieser Text enthält nur Leerzeichen.',
  'glyphs-missing_one':
    'In den Schriften der App fehlt dieses Zeichen, das als leeres Kästchen erscheint: {{characters}}',
  'glyphs-missing_other':
    'In den Schriften der App fehlen {{count, number}} Zeichen, die als leere Kästchen erscheinen, etwa: {{characters}}',
} as const;
