export const picturePdf = {
  presetHints: {
    small: 'Imagens boas para a tela do celular',
    medium: 'Imagens boas para qualquer tela',
    high: 'Imagens boas para impressão',
  },
  pageSize: 'Tamanho da página',
  fit: 'Ajustar',
  a4: 'A4',
  letter: 'Carta',
  fitHint: 'Cada página fica no formato da sua imagem.',
  paperHint: 'Cada imagem é centralizada em uma página na orientação adequada. Nada é cortado.',
  order: 'Ordem das páginas',
} as const;

export const reorder = {
  hint: 'Segure e arraste, ou toque e use as setas.',
  place: '{{name}}, {{place, number}} de {{total, number}}',
  earlier: 'Mover para antes',
  later: 'Mover para depois',
  sortByName: 'Ordenar por nome',
} as const;
