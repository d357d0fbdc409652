export const options = {
  any: 'Livre',
  compress: 'Comprimir',
  compressHint: 'Deixa o arquivo menor para enviar',
  presets: { off: 'Não', high: 'Pouco', medium: 'Médio', small: 'Muito' },
  fitUnder: 'Tamanho máximo',
  fitUnderHint: 'Encontra a melhor qualidade que cabe',
  rotate: 'Girar',
  rotateLeft: 'Girar à esquerda',
  rotateRight: 'Girar à direita',
  rotation: {
    by0: 'Sem girar',
    by90: '90° à direita',
    by180: 'De cabeça para baixo',
    by270: '90° à esquerda',
  },
} as const;
