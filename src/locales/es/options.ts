export const options = {
  any: 'Sin límite',
  compress: 'Comprimir',
  compressHint: 'Reduce el archivo para enviarlo',
  presets: { off: 'No', high: 'Poco', medium: 'Medio', small: 'Mucho' },
  fitUnder: 'Peso máximo',
  fitUnderHint: 'Busca la mejor calidad que quepa',
  rotate: 'Girar',
  rotateLeft: 'Girar a la izquierda',
  rotateRight: 'Girar a la derecha',
  rotation: { by0: 'Sin girar', by90: '90° a la derecha', by180: 'Boca abajo', by270: '90° a la izquierda' },
} as const;
