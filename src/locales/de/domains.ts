export const domains = {
  image: { name: 'Bilder', kind: '{{label}}-Bild' },
  audio: { name: 'Audio', kind: '{{label}}-Audio' },
  video: { name: 'Videos', kind: '{{label}}-Video' },
  comic: { name: 'Comics', kind: '{{label}}-Comic' },
  archive: { name: 'Archive', kind: '{{label}}-Archiv' },
  pdf: { name: 'PDFs', kind: '{{label}}-Dokument' },
  text: { name: 'Text', kind: 'Reiner Text' },
  data: { name: 'Daten', kind: '{{label}}-Daten' },
} as const;
