export const domains = {
  image: {
    name: 'الصور',
    kind: 'صورة {{label}}',
  },
  audio: {
    name: 'الصوت',
    kind: 'صوت {{label}}',
  },
  video: {
    name: 'الفيديو',
    kind: 'فيديو {{label}}',
  },
  comic: {
    name: 'القصص المصورة',
    kind: 'قصة مصورة {{label}}',
  },
  archive: {
    name: 'الأرشيفات',
    kind: 'أرشيف {{label}}',
  },
  pdf: {
    name: 'ملفات PDF',
    kind: 'مستند {{label}}',
  },
  text: {
    name: 'النصوص',
    kind: 'نص عادي',
  },
  data: {
    name: 'البيانات',
    kind: 'بيانات {{label}}',
  },
};
