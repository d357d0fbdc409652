export const options = {
  any: 'بلا حد',
  compress: 'ضغط',
  compressHint: 'يصغّر الملف لإرساله',
  presets: { off: 'إيقاف', high: 'خفيف', medium: 'متوسط', small: 'قوي' },
  fitUnder: 'أقصى حجم',
  fitUnderHint: 'يختار أفضل جودة ضمن الحجم',
  rotate: 'تدوير',
  rotateLeft: 'تدوير لليسار',
  rotateRight: 'تدوير لليمين',
  rotation: {
    by0: 'دون تدوير',
    by90: '90 درجة لليمين',
    by180: 'رأسًا على عقب',
    by270: '90 درجة لليسار',
  },
};
