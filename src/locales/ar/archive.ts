export const archiveProblems = {
  'archive-password': 'الأرشيفات المحمية بكلمة سر غير مدعومة',
  'archive-method': 'هذا الأرشيف مضغوط بطريقة لا يستطيع التطبيق فكّها. اطلبه بتنسيق ZIP أو 7z قياسي.',
  'archive-empty': 'ليس في هذا الأرشيف ما يمكن حفظه في ZIP.',
  'missing-volume': 'الجزء {{name}} مفقود. اختر كل أجزاء الأرشيف معًا.',
  'too-many-entries': 'يتجاوز هذا الأرشيف الحد الأقصى لعدد العناصر، وهو {{limit, number}}.',
  'unpacked-too-large': 'يتجاوز هذا الأرشيف بعد فكّه الحد الأقصى، وهو {{limit, bytes}}.',
  'already-zip': 'كان الملف بتنسيق ZIP أصلًا. تم فحصه وإعادة ضغطه بالطريقة القياسية.',
  'entries-moved-inside_zero':
    'تم وضع {{count, number}} عنصر داخل ملف ZIP بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'entries-moved-inside_one': 'كان «{{name}}» يشير إلى خارج الأرشيف، فوُضع داخل ملف ZIP.',
  'entries-moved-inside_two': 'تم وضع عنصرين داخل ملف ZIP بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'entries-moved-inside_few':
    'تم وضع {{count, number}} عناصر داخل ملف ZIP بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'entries-moved-inside_many':
    'تم وضع {{count, number}} عنصرًا داخل ملف ZIP بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'entries-moved-inside_other':
    'تم وضع {{count, number}} عنصر داخل ملف ZIP بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'entries-renamed_zero': 'تم ترقيم {{count, number}} عنصر بسبب تكرار الأسماء، مثل «{{name}}».',
  'entries-renamed_one': 'كان لعنصرين الاسم نفسه، فأصبح أحدهما «{{name}}».',
  'entries-renamed_two': 'تم ترقيم عنصرين بسبب تكرار الأسماء، مثل «{{name}}».',
  'entries-renamed_few': 'تم ترقيم {{count, number}} عناصر بسبب تكرار الأسماء، مثل «{{name}}».',
  'entries-renamed_many': 'تم ترقيم {{count, number}} عنصرًا بسبب تكرار الأسماء، مثل «{{name}}».',
  'entries-renamed_other': 'تم ترقيم {{count, number}} عنصر بسبب تكرار الأسماء، مثل «{{name}}».',
  'links-left-out_zero': 'تم استبعاد {{count, number}} رابط بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'links-left-out_one': 'يشير الرابط «{{name}}» إلى خارج الأرشيف، فتم استبعاده.',
  'links-left-out_two': 'تم استبعاد رابطين بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'links-left-out_few': 'تم استبعاد {{count, number}} روابط بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'links-left-out_many': 'تم استبعاد {{count, number}} رابطًا بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'links-left-out_other': 'تم استبعاد {{count, number}} رابط بسبب الإشارة إلى خارج الأرشيف، مثل «{{name}}».',
  'devices-left-out_zero':
    'تم استبعاد {{count, number}} ملف من ملفات الأجهزة أو الأنابيب التي لا يقبلها ZIP، مثل «{{name}}».',
  'devices-left-out_one': '«{{name}}» ملف جهاز أو أنبوب لا يقبله ZIP، فتم استبعاده.',
  'devices-left-out_two': 'تم استبعاد ملفين من ملفات الأجهزة أو الأنابيب التي لا يقبلها ZIP، مثل «{{name}}».',
  'devices-left-out_few':
    'تم استبعاد {{count, number}} ملفات من ملفات الأجهزة أو الأنابيب التي لا يقبلها ZIP، مثل «{{name}}».',
  'devices-left-out_many':
    'تم استبعاد {{count, number}} ملفًا من ملفات الأجهزة أو الأنابيب التي لا يقبلها ZIP، مثل «{{name}}».',
  'devices-left-out_other':
    'تم استبعاد {{count, number}} ملف من ملفات الأجهزة أو الأنابيب التي لا يقبلها ZIP، مثل «{{name}}».',
};
