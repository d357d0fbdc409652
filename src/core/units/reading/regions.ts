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

const BY_REGION: Partial<Record<string, Record<string, string>>> = {
  AU: { ...IMPERIAL, ...dollar('AUD') },
  CA: dollar('CAD'),
  CN: { '¥': 'CNY' },
  GB: IMPERIAL,
  IE: IMPERIAL,
  MX: { $: 'MXN', peso: 'MXN' },
  NZ: { ...IMPERIAL, ...dollar('NZD') },
};

/** What a bare "pint" or "$" means in a region, where that is not what it means in the United States. */
export const regionalTerms = (region: string | null): Term[] => Object.entries(BY_REGION[region ?? ''] ?? {});
