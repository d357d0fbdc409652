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

const BY_REGION: Partial<Record<string, Record<string, string>>> = {
  AR: peso('ARS'),
  AU: { ...IMPERIAL, ...dollar('AUD') },
  CA: dollar('CAD'),
  CL: peso('CLP'),
  CN: { '¥': 'CNY' },
  CO: peso('COP'),
  DO: peso('DOP'),
  GB: IMPERIAL,
  IE: IMPERIAL,
  MX: peso('MXN'),
  NZ: { ...IMPERIAL, ...dollar('NZD') },
  UY: peso('UYU'),
};

/** What a bare "pint" or "$" means in a region, where that is not what it means in the United States. */
export const regionalTerms = (region: string | null): Term[] => Object.entries(BY_REGION[region ?? ''] ?? {});
