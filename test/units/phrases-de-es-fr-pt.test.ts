import { describe, expect, test } from 'vitest';
import { runTextCommand } from '../../dev/convert/text-command';
import { TRANSLATIONS } from '../../src/locales/registry';

const UNKNOWN = expect.stringMatching(/is not a unit/);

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
    '10 mil reais em BRL': '10000 BRL',
    '2 arrobas em kg': UNKNOWN,
  },
};

const answersTo = async (texts: string[], locale: string) =>
  (await runTextCommand(texts, locale)).map(({ value, unit, error }) => error ?? `${value} ${unit}`);

describe.each(Object.entries(ANSWERS))('%s', (locale, answers) => {
  test('everyday phrases give the right value, or are refused', async () => {
    expect(await answersTo(Object.keys(answers), locale)).toEqual(Object.values(answers));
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
])('in %s, “%s” is %s', async (locale, phrase, inCodes) => {
  expect(await answersTo([phrase], locale)).toEqual(await answersTo([inCodes], 'en'));
});
