export const options = {
  any: 'Libre',
  compress: 'Compresser',
  compressHint: 'Allège le fichier pour l’envoyer',
  presets: { off: 'Non', high: 'Léger', medium: 'Moyen', small: 'Fort' },
  fitUnder: 'Poids max.',
  fitUnderHint: 'Trouve la meilleure qualité pour ce poids',
  rotate: 'Pivoter',
  rotateLeft: 'Pivoter à gauche',
  rotateRight: 'Pivoter à droite',
  rotation: { by0: 'Sans rotation', by90: '90° à droite', by180: 'À l’envers', by270: '90° à gauche' },
} as const;
