export const domains = {
  image: { name: 'Imágenes', kind: 'Imagen {{label}}' },
  audio: { name: 'Audio', kind: 'Audio {{label}}' },
  video: { name: 'Vídeos', kind: 'Vídeo {{label}}' },
  comic: { name: 'Cómics', kind: 'Cómic {{label}}' },
  archive: { name: 'Comprimidos', kind: 'Archivo {{label}}' },
  pdf: { name: 'PDF', kind: 'Documento {{label}}' },
  text: { name: 'Texto', kind: 'Texto sin formato' },
  data: { name: 'Datos', kind: 'Datos {{label}}' },
} as const;
