/** The currencies of ISO 4217, without its funds and metals, by the decimals of their minor unit. */
const BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY
    COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF
    IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR
    MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG
    SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES
    WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

export const CURRENCY_DECIMALS: ReadonlyMap<string, number> = new Map(
  Object.entries(BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)] as const),
  ),
);

export const MAJOR_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'CHF', 'CAD', 'AUD', 'INR', 'MXN', 'BRL'];

export const CURRENCIES = [...new Set([...MAJOR_CURRENCIES, ...[...CURRENCY_DECIMALS.keys()].sort()])];

/** Signs that are read as a currency. One that several share equally, such as kr, is left out. */
export const CURRENCY_SIGNS: Partial<Record<string, string[]>> = {
  AED: ['د.إ'],
  AUD: ['A$', 'AU$'],
  BHD: ['د.ب'],
  BRL: ['R$'],
  CAD: ['C$', 'CA$'],
  CNY: ['CN¥', 'RMB', '元'],
  CZK: ['Kč'],
  DZD: ['د.ج'],
  EGP: ['ج.م'],
  EUR: ['€'],
  GBP: ['£'],
  HKD: ['HK$'],
  ILS: ['₪'],
  INR: ['₹'],
  IQD: ['د.ع'],
  JOD: ['د.أ'],
  JPY: ['¥', '円'],
  KRW: ['₩'],
  KWD: ['د.ك'],
  LBP: ['ل.ل'],
  MAD: ['د.م'],
  MXN: ['MX$'],
  NGN: ['₦'],
  NZD: ['NZ$'],
  OMR: ['ر.ع'],
  PHP: ['₱'],
  PLN: ['zł'],
  QAR: ['ر.ق'],
  RUB: ['₽'],
  SAR: ['ر.س'],
  SGD: ['S$'],
  THB: ['฿'],
  TND: ['د.ت'],
  TRY: ['₺'],
  TWD: ['NT$'],
  UAH: ['₴'],
  USD: ['$', 'US$'],
  VND: ['₫'],
};
