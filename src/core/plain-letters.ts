import { normalise } from './numbers/notation';

/** Without capitals, accents, Arabic vowel marks or the dots of a ta marbuta. */
export const plainLetters = (text: string): string =>
  normalise(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u064b-\u0655]/g, '')
    .replace(/\u0629/g, '\u0647');
