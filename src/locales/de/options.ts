export const options = {
  any: 'Beliebig',
  compress: 'Komprimieren',
  compressHint: 'Macht die Datei zum Senden kleiner',
  presets: { off: 'Aus', high: 'Leicht', medium: 'Mittel', small: 'Stark' },
  fitUnder: 'Max. Dateigröße',
  fitUnderHint: 'Findet die beste Qualität, die passt',
  rotate: 'Drehen',
  rotateLeft: 'Nach links drehen',
  rotateRight: 'Nach rechts drehen',
  rotation: { by0: 'Unverändert', by90: '90° nach rechts', by180: 'Auf dem Kopf', by270: '90° nach links' },
} as const;
