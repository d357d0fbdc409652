export const comicProblems = {
  'no-pages': 'Esta HQ não tem imagens.',
  'pages-skipped_one': '“{{name}}” tem nome de imagem, mas não é uma, e foi ignorado.',
  'pages-skipped_many':
    '{{count, number}} de arquivos, como “{{name}}”, têm nome de imagem, mas não são, e foram ignorados.',
  'pages-skipped_other':
    '{{count, number}} arquivos, como “{{name}}”, têm nome de imagem, mas não são, e foram ignorados.',
  'unreadable-picture':
    '“{{name}}” está danificado ou incompleto, por isso o PDF não foi criado. Baixe ou copie o arquivo de novo.',
} as const;
