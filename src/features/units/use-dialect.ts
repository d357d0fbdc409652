import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { Dialect } from '../../core/units/reading/dialect';
import { dialectOf } from '../../locales/dialect';

/** Shared by all components, so that each vocabulary is built once. */
const dialects = new Map<string, Dialect>();

function remembered(key: string, create: () => Dialect): Dialect {
  const dialect = dialects.get(key) ?? create();
  dialects.set(key, dialect);
  return dialect;
}

export function useDialect(): Dialect {
  const { t, i18n } = useTranslation();
  const [phone] = useLocales();
  const key = [i18n.language, phone.regionCode, phone.decimalSeparator, phone.digitGroupingSeparator].join(
    '|',
  );
  return remembered(key, () => dialectOf(t, phone));
}
