/** Rows that several domains' options share. */
export const options = {
  any: 'Any',
  compress: 'Compress',
  compressHint: 'Makes a smaller file to send',
  presets: { off: 'Off', high: 'Light', medium: 'Medium', small: 'Strong' },
  fitUnder: 'Fit under',
  fitUnderHint: 'Finds the best quality that fits',
  rotate: 'Rotate',
  rotateLeft: 'Rotate left',
  rotateRight: 'Rotate right',
  rotation: { by0: 'As it is', by90: '90° to the right', by180: 'Upside down', by270: '90° to the left' },
} as const;
