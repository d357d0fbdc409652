export const options = {
  any: '指定なし',
  compress: '圧縮',
  compressHint: '送りやすいサイズにします',
  presets: { off: 'オフ', high: '弱', medium: '中', small: '強' },
  fitUnder: '容量の上限',
  fitUnderHint: '収まる範囲で最高の品質にします',
  rotate: '回転',
  rotateLeft: '左に回転',
  rotateRight: '右に回転',
  rotation: {
    by0: 'そのまま',
    by90: '右に90°',
    by180: '180°回転',
    by270: '左に90°',
  },
};
