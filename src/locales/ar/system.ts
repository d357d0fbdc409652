export const system = {
  photosPermission: 'لتحويل الصور والفيديوهات التي تختارها. تبقى على هذا الهاتف.',
  savePhotosPermission: 'لإضافة الصور والفيديوهات المحوّلة إلى مكتبتك.',
  openBench: 'فتح الورشة',
  convertUnits: 'تحويل الوحدات',
  runRecipe: 'تشغيل وصفة',
  amount: 'المقدار والوحدات',
  amountQuestion: 'ماذا تريد أن تحوّل؟ مثلًا: 5 أميال إلى كيلومتر.',
  recipe: 'الوصفة',
  files: 'الملفات',
  sayOpenBench: 'افتح الورشة في {{app}}',
  sayConvertUnits: 'حوّل الوحدات باستخدام {{app}}',
  sayRunRecipe: 'شغّل وصفة في {{app}}',
  widgetName: 'الوصفات',
  widgetDescription: 'ابدأ تحويلًا محفوظًا بضغطة واحدة.',
  widgetUnopened: 'افتح التطبيق لتظهر وصفاتك هنا.',
};

export const widget = {
  locked: 'هذه الأداة من ميزات Pro. اضغط لفتحها.',
  empty: 'لا توجد وصفات بعد. اضغط لإضافة وصفة.',
};

export const share = {
  title: 'تحويل',
  nothing: 'لا يوجد ما يُحوَّل',
  nothingAdvice: 'لم يرسل التطبيق الآخر أي ملف. احفظه على هاتفك أولًا، ثم شاركه مجددًا.',
  recipeHint: 'يشغّلها على هذه الملفات',
  stopQuestion: 'هل تريد إيقاف التحويل؟',
  stopConsequence: 'تبقى الملفات التي اكتملت.',
  stop: 'إيقاف وإغلاق',
  keepConverting: 'متابعة التحويل',
  savedLater: 'تنتقل النتائج إلى مجلد التطبيق والسجل عند فتحه في المرة القادمة.',
  tooMuch: 'هذا أكبر من أن يُحوَّل من داخل تطبيق آخر.',
  continueInApp: 'المتابعة في التطبيق',
  handedOver: 'افتح Offline Converter للمتابعة',
  handedOverAdvice: 'ستجد ملفاتك وإعداداتك في الورشة، وتبقى هناك يومين.',
  proInApp: 'يُشترى Pro من داخل التطبيق',
};

export const links = {
  invalid: 'لا يمكن فتح هذا الرابط',
  invalidAdvice: 'تحقق من كتابته، أو أنشئ الاختصار من جديد.',
  unknownPhrase: 'لم يُعثر على مقدار ووحدة',
  unknownPhraseAdvice: 'تعذّرت قراءة «{{phrase}}». جرّب عبارة مثل «5 أميال إلى كم».',
  recipeGone: 'هذه الوصفة لم تعد موجودة',
  recipeGoneAdvice: 'اختر وصفة أخرى هنا، وفي الاختصار الذي أوصلك إلى هنا.',
  filesGone: 'هذه الملفات لم تعد موجودة',
  filesGoneAdvice: 'شغّل الاختصار مجددًا، أو اختر الملفات في الورشة.',
};

export const shareProblems = {
  'needs-app': 'لا يعمل هذا إلا في التطبيق نفسه. اختر «المتابعة في التطبيق».',
};
