/** What pasted text turned out to be. The Paste tile opens each kind. */
export type Pasted = { kind: 'number'; value: string };

/** Gives `null` for text that is not its kind. */
type Recogniser = (text: string) => Pasted | null;

const bareNumber: Recogniser = (text) => (/^[\d.,]+$/.test(text) ? { kind: 'number', value: text } : null);

/** The first to answer wins, so the surest signs come first. A bare number fits many kinds, and stays last. */
const RECOGNISERS: Recogniser[] = [bareNumber];

export function recognise(text: string): Pasted | null {
  for (const recogniser of RECOGNISERS) {
    const pasted = recogniser(text);
    if (pasted) return pasted;
  }
  return null;
}
