export const comicProblems = {
  'no-pages': 'ليس في هذه القصة المصورة أي صور.',
  'pages-skipped_zero': 'تم تخطي {{count, number}} ملف مما يحمل اسم صورة وليس صورة، مثل «{{name}}».',
  'pages-skipped_one': 'يحمل «{{name}}» اسم صورة لكنه ليس صورة، فتم تخطيه.',
  'pages-skipped_two': 'تم تخطي ملفين مما يحمل اسم صورة وليس صورة، مثل «{{name}}».',
  'pages-skipped_few': 'تم تخطي {{count, number}} ملفات مما يحمل اسم صورة وليس صورة، مثل «{{name}}».',
  'pages-skipped_many': 'تم تخطي {{count, number}} ملفًا مما يحمل اسم صورة وليس صورة، مثل «{{name}}».',
  'pages-skipped_other': 'تم تخطي {{count, number}} ملف مما يحمل اسم صورة وليس صورة، مثل «{{name}}».',
  'unreadable-picture': 'الملف «{{name}}» تالف أو غير مكتمل، فلم يُنشأ ملف PDF. أعد تنزيله أو نسخه.',
};
