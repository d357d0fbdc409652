import firstTable from '../../src/core/currency/first-table.json';
import { toPlain } from '../../src/core/numbers/format';
import { symbolOf } from '../../src/core/units/categories';
import { convert } from '../../src/core/units/conversion';
import { readPhrase } from '../../src/core/units/reading/phrase';
import { dialectOf, type Region } from '../../src/locales/dialect';
import { createI18n, describeProblem, openI18n } from '../../src/locales/i18n';

const PRECISION = { exact: 40, rounded: 20 };

function regionOf(locale: string): Region {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const mark = (kind: string) => parts.find(({ type }) => type === kind)?.value ?? null;
  return {
    regionCode: new Intl.Locale(locale).region ?? null,
    decimalSeparator: mark('decimal'),
    digitGroupingSeparator: mark('group'),
  };
}

/** The dialect of a phone that is set to this locale. */
export const dialectFor = (locale: string, { t } = createI18n(locale)) => dialectOf(t, regionOf(locale));

/** Reads each phrase as the Bench's Paste does. Currency uses the bundled table. */
export async function runTextCommand(texts: string[], locale: string) {
  const dialect = dialectFor(locale, await openI18n(locale));
  const { t } = createI18n('en');
  return texts.map((text) => {
    const phrase = readPhrase(text, dialect);
    const outcome = phrase.problem ? phrase : convert(phrase.value, dialect, firstTable);
    if (outcome.problem) return { text, value: null, unit: null, error: describeProblem(t, outcome.problem) };
    const { entry, result } = outcome.value;
    const value = typeof result === 'string' ? result : toPlain(result, PRECISION);
    return { text, value, unit: symbolOf(entry.to) ?? dialect.nameOf(entry.to), error: null };
  });
}
