import { describe, expect, test } from 'vitest';
import { runTextCommand } from '../../dev/convert/text-command';
import { TRANSLATIONS } from '../../src/locales/registry';

const UNKNOWN = expect.stringMatching(/is not a unit/);
const UNREAD = expect.stringMatching(/Write an amount with its unit/);

const ANSWERS = {
  'ja-JP': [
    ['２６マイルは何キロ？', '41.842944 km'],
    ['10ポンドは何キロ', '4.5359237 kg'],
    ['5フィート11インチをセンチに変換して', '180.34 cm'],
    ['121坪は何平米', '400 m²'],
    ['摂氏100度を華氏に', '212 °F'],
    ['時速60マイルは時速何キロ', '96.56064 km/h'],
    ['水大さじ2杯は何グラム', '30 g'],
    ['小さじ1/2をmlに', '2.5 mL'],
    ['1カップは何ccですか', '200 mL'],
    ['1時間半は何分', '90 min'],
    ['1万5千メートルは何キロ', '15 km'],
    ['1億2,000万ミリをキロに', '120 km'],
    ['4畳半', '7.29 m²'],
    ['大さじ1と1/2', '22.5 mL'],
    ['千円は何円', '1000 JPY'],
    ['三万五千円は何円', '35000 JPY'],
    ['リッター20キロ', '5 L/100 km'],
    ['マイナス5℃', '23 °F'],
    ['1里は何キロ', UNKNOWN],
    ['1斤は何グラム', UNKNOWN],
    ['1升は何リットル', UNKNOWN],
  ],
  'zh-CN': [
    ['3斤是多少克', '1500 g'],
    ['半斤是多少克', '250 g'],
    ['2斤半是几公斤', '1.25 kg'],
    ['10里等于多少公里？', '5 km'],
    ['把3亩换算成平方米', '2000 m²'],
    ['1米8是多少厘米', '180 cm'],
    ['1米75是多少厘米', '175 cm'],
    ['1米08是多少厘米', '108 cm'],
    ['华氏212度是多少摄氏度', '100 °C'],
    ['2个小时有几分钟', '120 min'],
    ['100码转米', '91.44 m'],
    ['1.5万米转公里', '15 km'],
    ['2万千米转米', '20000000 m'],
    ['1万5米是多少公里', UNREAD],
    ['100米2', UNREAD],
    ['3尺是多少米', '1 m'],
    ['1斤2两', '0.6 kg'],
    ['二两', '100 g'],
    ['两斤', '1 kg'],
    ['一米七五是多少厘米', '175 cm'],
    ['一点五米是多少厘米', '150 cm'],
    ['二十五千克是多少克', '25000 g'],
    ['两千零五十克是多少克', '2050 g'],
    ['一万千米是多少公里', '10000 km'],
    ['1个半小时', '90 min'],
    ['零下5度', '23 °F'],
    ['一百五克', UNREAD],
    ['三四斤', UNREAD],
  ],
  'ar-EG': [
    ['٢٦ ميلًا إلى كم', '41.842944 km'],
    ['٥ كم الى متر', '5000 m'],
    ['كم سنتيمتر في ٣ أمتار؟', '300 cm'],
    ['كم يساوي 5 أميال بالكيلومتر', '8.04672 km'],
    ['٢٫٥ كجم بالجرام', '2500 g'],
    ['١٬٥٠٠ متر إلى كم', '1.5 km'],
    ['٥ أقدام و١١ بوصه إلى سم', '180.34 cm'],
    ['١٠٠ درجة مئوية إلى فهرنهايت', '212 °F'],
    ['60 ميل في الساعة إلى كم/س', '96.56064 km/h'],
    ['2 ملعقة كبيرة من الماء إلى غرام', '30 g'],
    ['3 فدان إلى متر مربع', '12602.5 m²'],
    ['5 آلاف متر إلى كم', '5 km'],
    ['نصف كوب سكر', '100 g'],
    ['كوب دقيق', '120 g'],
    ['١٠٠ ج.م.', expect.stringMatching(/ USD$/)],
    ['100 ريال إلى دولار', UNKNOWN],
  ],
};

async function answerTo(text: string, locale: string) {
  const [{ value, unit, error }] = await runTextCommand([text], locale);
  return error ?? `${value} ${unit}`;
}

describe.each(Object.entries(ANSWERS))('%s', (locale, answers) => {
  test.each(answers)('%s', async (phrase, answer) => {
    expect(await answerTo(phrase, locale)).toEqual(answer);
  });

  test('Paste reads its own examples', async () => {
    const { paste } = await TRANSLATIONS[new Intl.Locale(locale).language]();
    for (const example of Object.values(paste.examples)) {
      expect(await answerTo(example, locale), example).toMatch(/^\d/);
    }
  });
});

test.each([
  ['ja-JP', '1万円は何ドル', '10000 JPY to USD'],
  ['ja-JP', '5千円はドルでいくら', '5000 JPY to USD'],
  ['zh-CN', '1万日元等于多少人民币', '10000 JPY to CNY'],
  ['ar-EG', '١٠٠ دولار كم جنيه', '100 USD to EGP'],
  ['ar-SA', '100 ريال بالجنيه المصري', '100 SAR to EGP'],
  ['ar-SA', '100 م2', '100 m²'],
])('in %s, “%s” is %s', async (locale, phrase, inEnglish) => {
  expect(await answerTo(phrase, locale)).toBe(await answerTo(inEnglish, 'en'));
});
