export const common = {
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  done: 'تم',
  ok: 'حسنًا',
  tryAgain: 'إعادة المحاولة',
  working: 'جارٍ العمل',
  failed: 'لم تنجح العملية',
  needsPro: 'يتطلب Pro',
  copy: 'نسخ {{label}}',
  copied: 'تم النسخ',
  decrease: 'إنقاص {{label}}',
  increase: 'زيادة {{label}}',
  number: {
    invalid: 'أدخل عددًا بالأرقام فقط.',
    notWhole: 'أدخل عددًا صحيحًا.',
    ambiguous: 'يمكن قراءة هذا بطريقتين. احذف فاصل الآلاف.',
    atLeast: 'أدخل {{min, number}} أو أكثر.',
    atMost: 'أدخل {{max, number}} أو أقل.',
  },
};

export const shell = {
  failed: 'تعذّر فتح التطبيق',
  failedAdvice: 'أغلقه ثم افتحه مجددًا. لم تتغير ملفاتك.',
};
