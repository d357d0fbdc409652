import type { TFunction } from 'i18next';
import { notationOf } from '../core/numbers/notation';
import { createDialect, type Dialect, type Wording } from '../core/units/reading/dialect';

/** The phone's regional settings, as expo-localization gives them. They choose the number pad's decimal key too. */
export interface Region {
  regionCode: string | null;
  currencyCode?: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

function wordingOf(t: TFunction, lng?: string): Wording {
  // With no key separator, i18next gives each table as it is instead of translating its hundreds of names one by one.
  const whole = { lng, returnObjects: true, keySeparator: false } as const;
  return {
    names: { ...t('unitNames', whole), ...t('currencyNames', whole), ...t('thingNames', whole) },
    joiners: t('units.joiners', { lng }),
    fillers: t('units.fillers', { lng }),
    and: t('units.and', { lng }),
    numbers: t('units.numbers', { lng, returnObjects: true }),
  };
}

/** Reads the app's language and English, with the phone's way of writing numbers. */
export function dialectOf(t: TFunction, region: Region): Dialect {
  const notation = notationOf(region.decimalSeparator, region.digitGroupingSeparator);
  const dialect = createDialect([wordingOf(t), wordingOf(t, 'en')], notation, region.regionCode);
  return { ...dialect, currency: region.currencyCode };
}
