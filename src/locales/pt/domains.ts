export const domains = {
  image: { name: 'Imagens', kind: 'Imagem {{label}}' },
  audio: { name: 'Áudio', kind: 'Áudio {{label}}' },
  video: { name: 'Vídeos', kind: 'Vídeo {{label}}' },
  comic: { name: 'Quadrinhos', kind: 'HQ {{label}}' },
  archive: { name: 'Compactados', kind: 'Arquivo {{label}}' },
  pdf: { name: 'PDFs', kind: 'Documento {{label}}' },
  text: { name: 'Texto', kind: 'Texto simples' },
  data: { name: 'Dados', kind: 'Dados {{label}}' },
} as const;
