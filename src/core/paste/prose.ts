/** Anything shorter that nothing else recognises is more likely a mistyped amount. */
const SHORTEST_PROSE = 80;

export interface PastedProse {
  kind: 'prose';
  text: string;
}

export const prose = (text: string): PastedProse | null =>
  text.trim().length >= SHORTEST_PROSE && /\p{L}/u.test(text) ? { kind: 'prose', text } : null;
