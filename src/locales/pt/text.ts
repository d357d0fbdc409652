export const textProblems = {
  'text-undecodable':
    'Este texto não está em UTF-8, por isso não dá para identificar as letras. Salve como UTF-8 e escolha o arquivo de novo.',
  'text-blank': 'Este texto só tem espaços.',
  'glyphs-missing_one':
    'As fontes do app não têm este caractere, que aparece como um quadrado vazio: {{characters}}',
  'glyphs-missing_many':
    'As fontes do app não têm {{count, number}} de caracteres, que aparecem como quadrados vazios, por exemplo: {{characters}}',
  'glyphs-missing_other':
    'As fontes do app não têm {{count, number}} caracteres, que aparecem como quadrados vazios, por exemplo: {{characters}}',
} as const;
