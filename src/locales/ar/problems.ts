export const problems = {
  'empty-file': 'هذا الملف فارغ.',
  'unknown-format': 'لا يستطيع التطبيق تحويل هذا النوع من الملفات.',
  truncated: 'ملف {{format}} هذا غير مكتمل. أعد تنزيله أو نسخه.',
  damaged: 'ملف {{format}} هذا تالف ولا يمكن قراءته.',
  'source-missing': 'تم نقل {{name}} أو تغييره أو حذفه. اختره مجددًا.',
  'file-too-large': 'يتجاوز هذا الملف الحد الأقصى، وهو {{limit, bytes}}.',
  'not-enough-memory':
    'يحتاج هذا إلى نحو {{needed, bytes}} من الذاكرة، والمتاح في هذا الهاتف {{limit, bytes}}.',
  'not-enough-space': 'لا توجد مساحة كافية',
  'wrong-target': 'لا يمكن تحويل هذا النوع من الملفات إلى {{target}}.',
  'cannot-read': 'لا يستطيع هذا الهاتف قراءة {{format}}.',
  'cannot-write': 'لا يستطيع هذا الهاتف إنشاء {{format}}.',
  'no-webassembly':
    'تقنية WebAssembly متوقفة. إذا كان «نمط المنع» مفعّلًا، فاستثنِ هذا التطبيق منه في الإعدادات.',
  'bad-output': 'لم تجتز النتيجة الفحص ({{flaw}})، فلم تُحفظ. لم يتغير ملفك الأصلي.',
  interrupted: 'توقف قبل اكتماله',
  'engine-stopped': 'توقف المحوّل، ربما لنقص الذاكرة. أغلق التطبيقات الأخرى وحاول مجددًا.',
  unexpected: 'حدث خطأ: {{detail}}',
};
