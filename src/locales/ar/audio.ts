export const audio = {
  bitrate: 'معدل البت',
  sampleRate: 'معدل العينات',
  kbps: '{{kbps, number}} ك.بت/ث',
  kilohertz: '{{kilohertz, number}} ك.هرتز',
  automatic: 'تلقائي',
  original: 'الأصلي',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'تشغيل',
  playEnding: 'تشغيل الثواني الأخيرة',
  stop: 'إيقاف',
};

export const trim = {
  title: 'قص',
  start: 'البداية',
  end: 'النهاية',
  startHandle: 'مقبض البداية',
  endHandle: 'مقبض النهاية',
  whole: 'المدة كاملة، {{length}}',
  keeps: 'يبقى {{kept}} من {{length}}',
  everyFile: 'التوقيت نفسه لكل الملفات',
  reset: 'إبقاء المدة كاملة',
  badTime: 'اكتب وقتًا مثل 1:30 أو 90.5.',
};

export const audioProblems = {
  'trim-outside': 'يبدأ القص بعد نهاية الملف ({{length}}). اختر بداية أبكر.',
  'trim-reversed': 'يجب أن تكون نهاية القص بعد بدايته.',
  'no-decoder': 'لا يستطيع هذا الهاتف فك ترميز {{codec}}',
  'no-sound': 'ليس في هذا الملف صوت لتحويله.',
  'sound-protected': 'هذا التسجيل محمي من النسخ، فلا يشغّله إلا التطبيق الذي جاء منه.',
  'too-many-channels': 'لا يمكن تحويل تسجيل عدد قنواته {{channels}} إلى {{format}}. اختر WAV أو AIFF.',
  'sound-too-long': 'ستتجاوز النتيجة {{limit, bytes}}، وهو أقصى ما يسعه {{format}}. اختر FLAC أو قص التسجيل.',
  'sound-cut-short':
    'ملف {{format}} هذا غير مكتمل، فمدة الصوت في النتيجة {{length}} فقط. أعد نسخه أو تنزيله إن أمكن.',
  'sound-damaged':
    'أجزاء من ملف {{format}} هذا تالفة أو مفقودة، فقد تتقطع النتيجة أو تنتهي مبكرًا. أعد نسخه أو تنزيله إن أمكن.',
  'sound-track-skipped': 'تم استبعاد مسار صوتي بترميز {{codec}} لأن هذا الهاتف لا يستطيع فكّه.',
  'sound-only': 'يحتوي الملف أيضًا على فيديو، وقد تم استبعاده.',
  'bitrate-adjusted':
    'لا يقبل {{format}} هذا الصوت بمعدل {{wanted, number}} ك.بت/ث، فتم استخدام {{used, number}} ك.بت/ث.',
  'sample-rate-adjusted':
    'لا يقبل {{format}} هذا الصوت بمعدل {{wanted, number}} ك.هرتز، فتم استخدام {{used, number}} ك.هرتز.',
  'depth-reduced':
    'تم تقريب الصوت من {{from}} بت إلى {{to}} بت ليناسب {{format}}. يحتفظ WAV وAIFF بالعمق كاملًا.',
  'mixed-to-stereo': 'تم مزج القنوات ({{channels}}) إلى ستيريو، وهو أقصى ما يدعمه {{format}}.',
  'speakers-changed': 'بقيت كل القنوات، لكن {{format}} يوجّه بعضها إلى سماعات أخرى. يحتفظ FLAC بتوزيعها.',
  'tags-dropped': 'تعذّر الاحتفاظ بهذه الوسوم في {{format}}: {{names}}.',
  'covers-dropped_zero': 'تعذّر حفظ {{count}} صورة للغلاف في {{format}}.',
  'covers-dropped_one': 'تعذّر حفظ صورة واحدة للغلاف في {{format}}.',
  'covers-dropped_two': 'تعذّر حفظ صورتين للغلاف في {{format}}.',
  'covers-dropped_few': 'تعذّر حفظ {{count}} صور للغلاف في {{format}}.',
  'covers-dropped_many': 'تعذّر حفظ {{count}} صورة للغلاف في {{format}}.',
  'covers-dropped_other': 'تعذّر حفظ {{count}} صورة للغلاف في {{format}}.',
  'sound-chapters-dropped': 'تعذّر الاحتفاظ بالفصول في {{format}}.',
};
