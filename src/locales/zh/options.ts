export const options = {
  any: '不限',
  compress: '压缩',
  compressHint: '缩小文件，便于发送',
  presets: { off: '关闭', high: '轻度', medium: '中度', small: '强力' },
  fitUnder: '大小上限',
  fitUnderHint: '在此大小内取最佳质量',
  rotate: '旋转',
  rotateLeft: '向左旋转',
  rotateRight: '向右旋转',
  rotation: {
    by0: '不旋转',
    by90: '向右 90°',
    by180: '旋转 180°',
    by270: '向左 90°',
  },
};
