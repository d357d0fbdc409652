import type { Term } from './vocabulary';

const IMPERIAL = {
  gal: 'ukGallon',
  qt: 'ukQuart',
  quart: 'ukQuart',
  pt: 'ukPint',
  pint: 'ukPint',
  'fl oz': 'ukFluidOunce',
  mpg: 'ukMpg',
  'mi/gal': 'ukMpg',
  gpm: 'ukGallonPerMinute',
  'gal/min': 'ukGallonPerMinute',
  ton: 'ukTon',
  cwt: 'ukHundredweight',
  hundredweight: 'ukHundredweight',
};

const dollar = (code: string) => ({ $: code, dollar: code });
const peso = (code: string) => ({ $: code, peso: code });
const dinar = (code: string) => ({ دينار: code });
const dirham = (code: string) => ({ درهم: code });
const gineih = (code: string) => ({ جنيه: code });
const lira = (code: string) => ({ ليرة: code });
const riyal = (code: string) => ({ ريال: code });

const BY_REGION: Partial<Record<string, Record<string, string>>> = {
  AE: dirham('AED'),
  AR: peso('ARS'),
  AU: { ...IMPERIAL, ...dollar('AUD') },
  BH: dinar('BHD'),
  CA: dollar('CAD'),
  CL: peso('CLP'),
  CN: { '¥': 'CNY' },
  CO: peso('COP'),
  DO: peso('DOP'),
  DZ: dinar('DZD'),
  EG: gineih('EGP'),
  GB: IMPERIAL,
  IE: IMPERIAL,
  IQ: dinar('IQD'),
  JO: dinar('JOD'),
  KW: dinar('KWD'),
  LB: lira('LBP'),
  LY: dinar('LYD'),
  MA: dirham('MAD'),
  MX: peso('MXN'),
  NZ: { ...IMPERIAL, ...dollar('NZD') },
  OM: riyal('OMR'),
  QA: riyal('QAR'),
  SA: riyal('SAR'),
  SD: gineih('SDG'),
  SY: lira('SYP'),
  TN: dinar('TND'),
  UY: peso('UYU'),
  YE: riyal('YER'),
};

/** What a bare "pint" or "$" means in a region, where that is not what it means in the United States. */
export const regionalTerms = (region: string | null): Term[] => Object.entries(BY_REGION[region ?? ''] ?? {});
