export const settings = {
  title: 'الإعدادات',
  free: 'الخطة المجانية',
  restoreHint: 'إن اشتريت Pro على هاتف آخر أو قبل إعادة التثبيت',
  restored: 'تمت استعادة Pro',
  notRestored: 'لا يوجد ما يُستعاد',
  general: 'عام',
  language: 'اللغة',
  phoneLanguage: 'لغة الهاتف',
  capabilitiesHint: 'ما يستطيع هذا الهاتف تحويله',
  currency: 'العملات',
  storage: {
    title: 'التخزين',
    none: 'لا شيء',
    results: {
      title: 'الملفات المحوّلة',
      clear: 'حذف الملفات المحوّلة',
      question: 'هل تريد حذف كل الملفات المحوّلة؟',
      consequence:
        'ستُحذف من مجلد التطبيق ({{used}})، ولا يمكن التراجع عن ذلك. يبقى ما حفظته أو شاركته في مكان آخر.',
    },
    copies: {
      title: 'نُسخ الملفات المختارة',
      clear: 'حذف النُسخ',
      question: 'هل تريد حذف النُسخ الآن؟',
      consequence:
        'تتيح هذه النُسخ ({{used}}) إعادة التحويل من السجل، وتُحذف تلقائيًا بعد يومين. تبقى ملفاتك الأصلية.',
    },
    confirm: 'حذف',
    historyHint: 'تبقى ملفاتك المحوّلة',
  },
  about: 'حول التطبيق',
  rate: 'تقييم التطبيق',
  feedback: {
    title: 'إرسال ملاحظات',
    hint: 'مع إصدار التطبيق وإمكاناته، دون أسماء الملفات',
    subject: 'ملاحظات على Offline Converter',
    noMail: 'لم يُعثر على تطبيق بريد',
    noMailAdvice: 'راسل {{address}} من أي مكان، والصق تفاصيل التطبيق.',
    copy: 'نسخ التفاصيل',
  },
  version: 'الإصدار {{version}}',
  privacy: 'بلا حساب وبلا تحليلات. تبقى الملفات والسجل والوصفات على هذا الهاتف.',
};

export const capabilities = {
  title: 'قائمة الإمكانات',
  summary: 'التحويلات المتاحة على هذا الهاتف: {{available, number}} من {{total, number}}',
  measuredAt:
    'آخر فحص: {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'جارٍ تجربة عينة صغيرة من كل تنسيق…',
  remeasure: 'إعادة الفحص',
  inputs: 'من',
  codecs: 'بهذه الترميزات',
  to: 'إلى {{target}}',
  pro: 'Pro',
  available: 'متاح',
  unavailable: 'غير متاح',
  measuring: 'جارٍ الفحص',
  typed: 'الوحدات والأعداد',
  units: 'الوحدات والمقاسات',
  tools: 'أدوات الأعداد والبيانات',
  currency: 'العملات، بآخر أسعار تم تنزيلها',
};

export const licences = {
  title: 'التراخيص',
  open: 'تراخيص المصادر المفتوحة',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'يخضع FFmpeg في هذا التطبيق لترخيص GPL لأن نسخته تتضمن x264 وx265. وهو مرفق دون تعديل في ملفات مستقلة، ولا يستخدم التطبيق إلا مكوناته الخاضعة لترخيص LGPL.',
  ffmpegRelease: 'قبل نشر إصدار مغلق المصدر في المتجر، يجب الانتقال إلى نسخة LGPL تتضمن هذه المكونات.',
  components: 'المكونات المستخدمة',
  data: 'البيانات',
  names: 'أسماء العملات وقواعد الجمع مأخوذة من Unicode CLDR.',
  weights: 'أوزان المكونات مأخوذة من GNU units أو قوبلت مع vanilla-cookbook. تتبع المقاسات جداول منشورة.',
  software_zero: '{{count, number}} حزمة',
  software_one: 'حزمة واحدة',
  software_two: 'حزمتان',
  software_few: '{{count, number}} حزم',
  software_many: '{{count, number}} حزمة',
  software_other: '{{count, number}} حزمة',
  inside: 'ضمن {{name}}',
};
