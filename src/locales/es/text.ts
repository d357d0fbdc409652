export const textProblems = {
  'text-undecodable':
    'Este texto no está en UTF-8, así que no se pueden identificar sus letras. Guárdalo como UTF-8 y vuelve a elegirlo.',
  'text-blank': 'Este texto solo contiene espacios.',
  'glyphs-missing_one':
    'A las fuentes de la app les falta este carácter, que aparece como un cuadro vacío: {{characters}}',
  'glyphs-missing_many':
    'A las fuentes de la app les faltan {{count, number}} de caracteres, que aparecen como cuadros vacíos, por ejemplo: {{characters}}',
  'glyphs-missing_other':
    'A las fuentes de la app les faltan {{count, number}} caracteres, que aparecen como cuadros vacíos, por ejemplo: {{characters}}',
} as const;
