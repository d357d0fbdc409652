export const picturePdf = {
  presetHints: {
    small: 'صور تناسب شاشة الهاتف',
    medium: 'صور تناسب أي شاشة',
    high: 'صور تناسب الطباعة',
  },
  pageSize: 'حجم الصفحة',
  fit: 'ملاءمة',
  a4: 'A4',
  letter: 'Letter',
  fitHint: 'تأخذ كل صفحة شكل صورتها.',
  paperHint: 'تتوسط كل صورة صفحة باتجاه يناسبها، ولا يُقص منها شيء.',
  order: 'ترتيب الصفحات',
};

export const reorder = {
  hint: 'اضغط مطولًا واسحب، أو اضغط على عنصر واستخدم الأسهم.',
  place: '{{name}}، {{place, number}} من {{total, number}}',
  earlier: 'تقديم',
  later: 'تأخير',
  sortByName: 'فرز بالاسم',
};
