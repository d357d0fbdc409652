export const domains = {
  image: { name: 'Images', kind: 'Image {{label}}' },
  audio: { name: 'Audio', kind: 'Audio {{label}}' },
  video: { name: 'Vidéos', kind: 'Vidéo {{label}}' },
  comic: { name: 'BD', kind: 'BD {{label}}' },
  archive: { name: 'Archives', kind: 'Archive {{label}}' },
  pdf: { name: 'PDF', kind: 'Document {{label}}' },
  text: { name: 'Texte', kind: 'Texte brut' },
  data: { name: 'Données', kind: 'Données {{label}}' },
} as const;
