import type { Vocabulary } from './vocabulary';

const POWERS: Partial<Record<string, number>> = { k: 3, m: 6, bn: 9 };
/** $5k and 15 M€. Alone, the letter may be a currency's own. */
const SHORT_POWER = /^(?![\d.,-]+ ?[a-z]+$)(\D{0,4}\d[\d.,]*) ?(k|m|bn)(?= |[€$£]|$)/i;
/** A shop's 12,– has no cents. */
const DASH_FOR_CENTS = /(\d)[.,]--?(?=\D*$)/;
/** 12€50 and 3 Euro 50. */
const CENTS_LAST = /^(\d+) ?(€|euros?) ?(\d\d)$/i;

/** "$10" becomes "10 $", and "$10 CAD" becomes "10 CAD". */
function withSignLast(text: string, currencies: Vocabulary): string {
  const start = text.startsWith('-') ? 1 : 0;
  const sign = currencies.at(text, start);
  if (!sign) return text;
  const [written, rest] = [text.slice(start, sign.end), text.slice(0, start) + text.slice(sign.end).trim()];
  return written === '$' && /\d ?[A-Z]{2}D$/.test(rest) ? rest : `${rest} ${written}`;
}

/** Rewrites a price as a number and then its currency. */
export function plainPrice(text: string, currencies: Vocabulary): string {
  const plain = text
    .replace(DASH_FOR_CENTS, '$1')
    .replace(CENTS_LAST, '$1.$3 $2')
    .replace(SHORT_POWER, (_, count: string, letters: string) => `${count}e${POWERS[letters.toLowerCase()]}`);
  return withSignLast(plain, currencies);
}
