export const textProblems = {
  'text-undecodable': 'هذا النص ليس بترميز UTF-8، فلا يمكن تمييز حروفه. احفظه بترميز UTF-8 ثم اختره مجددًا.',
  'text-blank': 'ليس في هذا النص إلا مسافات.',
  'glyphs-missing_zero':
    'تفتقر خطوط التطبيق إلى {{count, number}} حرف، فتظهر مربعات فارغة، مثل: {{characters}}',
  'glyphs-missing_one': 'تفتقر خطوط التطبيق إلى هذا الحرف، فيظهر مربعًا فارغًا: {{characters}}',
  'glyphs-missing_two': 'تفتقر خطوط التطبيق إلى حرفين، فتظهر مربعات فارغة، مثل: {{characters}}',
  'glyphs-missing_few':
    'تفتقر خطوط التطبيق إلى {{count, number}} أحرف، فتظهر مربعات فارغة، مثل: {{characters}}',
  'glyphs-missing_many':
    'تفتقر خطوط التطبيق إلى {{count, number}} حرفًا، فتظهر مربعات فارغة، مثل: {{characters}}',
  'glyphs-missing_other':
    'تفتقر خطوط التطبيق إلى {{count, number}} حرف، فتظهر مربعات فارغة، مثل: {{characters}}',
};
