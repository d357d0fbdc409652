/** The start of some text, never cut inside a character. */
export const startOf = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…` : text;

const EXCERPT_LENGTH = 48;

/** Enough of the user's text, on one line, to know it by in a message or in History. */
export const excerpt = (text: string, length = EXCERPT_LENGTH): string =>
  startOf(
    startOf(text, 10 * length)
      .replace(/\s+/g, ' ')
      .trim(),
    length,
  );
