export const textProblems = {
  'text-undecodable':
    'Ce texte n’est pas en UTF-8 : ses lettres ne sont pas identifiables. Enregistrez-le en UTF-8 et choisissez-le à nouveau.',
  'text-blank': 'Ce texte ne contient que des espaces.',
  'glyphs-missing_one':
    'Il manque aux polices de l’app ce caractère, affiché comme une case vide : {{characters}}',
  'glyphs-missing_many':
    'Il manque aux polices de l’app {{count, number}} de caractères, affichés comme des cases vides, dont : {{characters}}',
  'glyphs-missing_other':
    'Il manque aux polices de l’app {{count, number}} caractères, affichés comme des cases vides, dont : {{characters}}',
} as const;
