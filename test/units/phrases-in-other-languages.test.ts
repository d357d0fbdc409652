import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runTextCommand } from '../../dev/convert/text-command';
import { withHanNumeralInDigits } from '../../src/core/units/reading/han-numeral';
import { TRANSLATIONS } from '../../src/locales/registry';

const UNKNOWN = expect.stringMatching(/is not a unit/);
const UNREAD = expect.stringMatching(/Write an amount with its unit/);

const ANSWERS = {
  'de-DE': {
    '26,2 Meilen in km': '42.1648128 km',
    'Wie viele Zentimeter sind 10 Zoll?': '25.4 cm',
    '2 Pfund in g': '1000 g',
    '2 lb in g': '907.18474 g',
    '1 Pfund Wasser in ml': '500 mL',
    '500 gr in kg': '0.5 kg',
    '3 EL in ml': '45 mL',
    '180 Grad in Fahrenheit': '356 °F',
    '356 Grad in Celsius': '180 °C',
    '90 Grad in Gon': '100 gon',
    '500 Kalorien in kJ': '2092 kJ',
    'ein halbes Pfund in g': '250 g',
    'anderthalb Liter in ml': '1500 mL',
    '1 Billion mm in km': '1000000 km',
    '1,5 Mio. Euro in EUR': '1500000 EUR',
    '12,- € in EUR': '12 EUR',
    '20 dag': '200 g',
    '180 Grad': '356 °F',
    '1 t Mehl': UNKNOWN,
    '1 Zentner in kg': UNKNOWN,
  },
  'es-ES': {
    '3 tazas a ml': '750 mL',
    '¿Cuántos km son 10 millas?': '16.09344 km',
    '5 pies y 11 pulgadas a cm': '180.34 cm',
    '2 tazas de agua en gramos': '500 g',
    '1 galón a litros': '3.785411784 L',
    '2 toneladas a kg': '2000 kg',
    '500 grs a kilos': '0.5 kg',
    'kilo y medio a gramos': '1500 g',
    'un cuarto de kilo a gramos': '250 g',
    '20 mil metros a km': '20 km',
    '5 grados bajo cero': '23 °F',
    '5 mil a km': UNKNOWN,
    '1 quintal a kg': UNKNOWN,
  },
  'fr-FR': {
    'combien de cm dans 10 pouces ?': '25.4 cm',
    '1 500,5 m en km': '1.5005 km',
    '2 cuillères à soupe en ml': '30 mL',
    '2 tasses d’eau en grammes': '500 g',
    '100 livres en kg': '45.359237 kg',
    '500 Mo': '0.5 GB',
    '2 To en Go': '2000 GB',
    '100 ch': '73.549875 kW',
    'un demi-litre en ml': '500 mL',
    'un quart d’heure': '15 min',
    '2 millions d’euros en EUR': '2000000 EUR',
    '2 cs d’eau': '30 g',
    '2 décades en jours': UNKNOWN,
    '1 pinte en ml': UNKNOWN,
  },
  'pt-BR': {
    'quantos cm tem 10 polegadas?': '25.4 cm',
    '1 metro e 80 em cm': '180 cm',
    '1 e 1/2 xícara de água em gramas': '360 g',
    '2 colheres de sopa para ml': '30 mL',
    '30 graus em fahrenheit': '86 °F',
    '100 cv em kW': '73.549875 kW',
    '2 ton em kg': '2000 kg',
    'meia xícara de água': '120 g',
    '2 quilos e meio em gramas': '2500 g',
    'mil reais em BRL': '1000 BRL',
    '10 mil reais em BRL': '10000 BRL',
    '2 arrobas em kg': UNKNOWN,
  },
  'ja-JP': {
    '２６マイルは何キロ？': '41.842944 km',
    '10ポンドは何キロ': '4.5359237 kg',
    '5フィート11インチをセンチに変換して': '180.34 cm',
    '121坪は何平米': '400 m²',
    摂氏100度を華氏に: '212 °F',
    時速60マイルは時速何キロ: '96.56064 km/h',
    水大さじ2杯は何グラム: '30 g',
    '小さじ1/2をmlに': '2.5 mL',
    '1カップは何ccですか': '200 mL',
    '1時間半は何分': '90 min',
    '1万5千メートルは何キロ': '15 km',
    '1億2,000万ミリをキロに': '120 km',
    '4畳半': '7.29 m²',
    '大さじ1と1/2': '22.5 mL',
    千円は何円: '1000 JPY',
    三万五千円は何円: '35000 JPY',
    リッター20キロ: '5 L/100 km',
    'マイナス5℃': '23 °F',
    '1里は何キロ': UNKNOWN,
    '1斤は何グラム': UNKNOWN,
    '1升は何リットル': UNKNOWN,
  },
  'zh-CN': {
    '3斤是多少克': '1500 g',
    半斤是多少克: '250 g',
    '2斤半是几公斤': '1.25 kg',
    '10里等于多少公里？': '5 km',
    把3亩换算成平方米: '2000 m²',
    '1米8是多少厘米': '180 cm',
    '1米75是多少厘米': '175 cm',
    '1米08是多少厘米': '108 cm',
    华氏212度是多少摄氏度: '100 °C',
    '2个小时有几分钟': '120 min',
    '100码转米': '91.44 m',
    '1.5万米转公里': '15 km',
    '2万千米转米': '20000000 m',
    '1万5米是多少公里': UNREAD,
    '100米2': UNREAD,
    '3尺是多少米': '1 m',
    一斤二两: '0.6 kg',
    四分之一斤: '0.125 kg',
    '1斤2两': '0.6 kg',
    二两: '100 g',
    两斤: '1 kg',
    一米七五是多少厘米: '175 cm',
    一点五米是多少厘米: '150 cm',
    二十五千克是多少克: '25000 g',
    两千零五十克是多少克: '2050 g',
    一万千米是多少公里: '10000 km',
    '1个半小时': '90 min',
    零下5度: '23 °F',
    一百五克: UNREAD,
    三四斤: UNREAD,
  },
  'ar-EG': {
    '٢٦ ميلًا إلى كم': '41.842944 km',
    '٥ كم الى متر': '5000 m',
    'كم سنتيمتر في ٣ أمتار؟': '300 cm',
    'كم يساوي 5 أميال بالكيلومتر': '8.04672 km',
    '٢٫٥ كجم بالجرام': '2500 g',
    '١٬٥٠٠ متر إلى كم': '1.5 km',
    '٥ أقدام و١١ بوصه إلى سم': '180.34 cm',
    '١٠٠ درجة مئوية إلى فهرنهايت': '212 °F',
    '60 ميل في الساعة إلى كم/س': '96.56064 km/h',
    '2 ملعقة كبيرة من الماء إلى غرام': '30 g',
    '3 فدان إلى متر مربع': '12602.5 m²',
    '5 آلاف متر إلى كم': '5 km',
    'نصف كوب سكر': '100 g',
    'كوب دقيق': '120 g',
    '١٠٠ ج.م.': expect.stringMatching(/ USD$/),
    '100 ريال إلى دولار': UNKNOWN,
  },
};

const answersTo = async (texts: string[], locale: string) =>
  (await runTextCommand(texts, locale)).map(({ value, unit, error }) => error ?? `${value} ${unit}`);

describe.each(Object.entries(ANSWERS))('%s', (locale, answers) => {
  test('everyday phrases give the right value, or are refused', async () => {
    const phrases = Object.keys(answers);
    const given = await answersTo(phrases, locale);
    expect(Object.fromEntries(phrases.map((phrase, at) => [phrase, given[at]]))).toEqual(answers);
  });

  test('Paste reads its own examples', async () => {
    const { paste } = await TRANSLATIONS[new Intl.Locale(locale).language]();
    const results = await runTextCommand(Object.values(paste.examples), locale);
    expect(results.filter(({ error }) => error)).toEqual([]);
  });
});

test.each([
  ['de-DE', '10 Pfund in Euro', '10 GBP to EUR'],
  ['es-ES', '10 dólares a pesos mexicanos', '10 USD to MXN'],
  ['es-AR', '$1000 a dólares', '1000 ARS to USD'],
  ['fr-FR', '10 euros en dollars', '10 EUR to USD'],
  ['pt-BR', '10 dólares em reais', '10 USD to BRL'],
  ['ja-JP', '1万円は何ドル', '10000 JPY to USD'],
  ['ja-JP', '5千円はドルでいくら', '5000 JPY to USD'],
  ['zh-CN', '1万日元等于多少人民币', '10000 JPY to CNY'],
  ['ar-EG', '١٠٠ دولار كم جنيه', '100 USD to EGP'],
  ['ar-SA', '100 ريال بالجنيه المصري', '100 SAR to EGP'],
  ['ar-SA', '100 م2', '100 m²'],
])('in %s, “%s” is %s', async (locale, phrase, inCodes) => {
  expect(await answersTo([phrase], locale)).toEqual(await answersTo([inCodes], 'en'));
});

test('any number under a hundred million is read back from its Chinese numeral', () => {
  const inChinese = (value: number) =>
    [...String(value).padStart(8, '0')]
      .map(
        (digit, at) =>
          '零一二三四五六七八九'[digit] + (digit !== '0' || at === 3 ? '千百十万千百十'.charAt(at) : ''),
      )
      .join('')
      .replace(/^[零万]+|零+(?=万|$)/g, '')
      .replace(/零+/g, '零');
  const values = fc
    .string({ unit: fc.constantFrom(...'000123456789'), minLength: 1, maxLength: 8 })
    .map(Number);
  fc.assert(
    fc.property(values.filter(Boolean), (value) => {
      expect(withHanNumeralInDigits(`${inChinese(value)}克`)).toBe(`${value}克`);
    }),
    { numRuns: 500 },
  );
});
