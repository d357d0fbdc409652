export const image = {
  size: 'الحجم',
  sizes: {
    original: 'الأصلي',
    large: 'كبير، {{side}} بكسل',
    medium: 'متوسط، {{side}} بكسل',
    small: 'صغير، {{side}} بكسل',
    percent: 'بالنسبة المئوية',
    pixels: 'بالبكسل',
  },
  scale: 'المقياس',
  width: 'أقصى عرض',
  height: 'أقصى ارتفاع',
  pixels: 'بكسل',
  crop: 'اقتصاص',
  cropNone: 'الصورة كاملة',
  cropFree: 'شكل حر',
  cropShape: '{{width}}:{{height}}',
  framed: 'إطار الصورة بعد الاقتصاص',
  result_zero:
    'تُطبّق التغييرات نفسها على {{count, number}} صورة. ستكون الأولى \u2066{{width}} × {{height}}\u2069',
  result_one: 'ستكون النتيجة \u2066{{width}} × {{height}}\u2069',
  result_two: 'تُطبّق التغييرات نفسها على صورتين. ستكون الأولى \u2066{{width}} × {{height}}\u2069',
  result_few:
    'تُطبّق التغييرات نفسها على {{count, number}} صور. ستكون الأولى \u2066{{width}} × {{height}}\u2069',
  result_many:
    'تُطبّق التغييرات نفسها على {{count, number}} صورة. ستكون الأولى \u2066{{width}} × {{height}}\u2069',
  result_other:
    'تُطبّق التغييرات نفسها على {{count, number}} صورة. ستكون الأولى \u2066{{width}} × {{height}}\u2069',
  quality: 'الجودة',
  qualityHint: 'كلما قلّت صغر الملف',
  qualityUnchanged: 'دون تغيير',
  losslessFitHint: 'لا يصغر هذا التنسيق إلا بتصغير أبعاده',
  allowSmaller: 'السماح بأبعاد أصغر',
  allowSmallerHint: 'عندها لا يتجاوز الحجم أبدًا',
  before: 'قبل',
  after: 'بعد',
  divider: 'الفاصل بين «قبل» و«بعد»',
};

export const imageProblems = {
  'picture-too-large': 'تتجاوز هذه الصورة الحد الأقصى، وهو {{limit, number}} ميغابكسل.',
  'frames-too-large': 'يتجاوز مجموع إطاراتها أو صفحاتها الحد الأقصى، وهو {{limit, number}} ميغابكسل.',
  'side-too-long': 'أقصى طول للضلع في {{format}} هو {{limit, number}} بكسل. غيّر حجم الصورة أو اختر PNG.',
  'crop-outside': 'يقع الاقتصاص خارج الصورة، وأبعادها \u2066{{width}} × {{height}}\u2069 بكسل.',
  'raw-unsupported': 'بيانات المستشعر غير مكتملة أو تالفة أو من كاميرا لا يعرفها التطبيق.',
  'dng-jpeg-xl':
    'ملف DNG هذا مضغوط بتقنية JPEG XL التي لا يعالجها التطبيق. في الكاميرا، اختر JPEG بلا فقدان لصور RAW.',
  'picture-over-size':
    'أصغر نتيجة هي {{size, bytes}}، وتتجاوز حدّك البالغ {{limit, bytes}}. اسمح بأبعاد أصغر أو حدّد حجمًا أكبر.',
  'picture-made-smaller': 'تم تصغيرها إلى \u2066{{width}} × {{height}}\u2069 بكسل لتناسب الحجم.',
  'transparency-flattened': 'لا يدعم {{format}} الشفافية، فأصبحت المناطق الشفافة بيضاء.',
  'soft-edges-flattened': 'لا يدعم {{format}} الشفافية الجزئية، فأصبحت الحواف الناعمة حادة.',
  'animation-dropped': 'بقي الإطار الأول فقط. اختر GIF أو WebP للاحتفاظ بالحركة.',
  'colours-converted': 'تعذّر الاحتفاظ بملف تعريف الألوان، فتم تحويلها إلى sRGB.',
  'hdr-picture-mapped': 'تم تحويل صورة HDR هذه إلى السطوع القياسي.',
  'colour-depth-reduced': 'تم خفض عمق الألوان من {{bits}} إلى 8 بت لكل قناة.',
  'photo-details-dropped': 'لا يحفظ {{format}} تاريخ الالتقاط ولا بيانات الكاميرا ولا الشروح.',
  'photo-details-trimmed':
    'لم يتسع الملف لبعض الشروح أو الكلمات المفتاحية أو ملاحظات التحرير، فتم استبعادها.',
  'layers-flattened': 'تم دمج الطبقات في صورة واحدة.',
  'motion-dropped': 'تم استبعاد مقطع الفيديو من الصورة الحركية.',
  'other-pictures-dropped': 'يحتوي الملف على عدة صور، وتم تحويل الرئيسية فقط.',
  'linked-pictures-skipped': 'تم استبعاد الصور المرتبطة بملف SVG هذا. ضمّنها فيه للاحتفاظ بها.',
};
