import { create, type Font } from 'fontkit';
import { loadFileBytes } from '../io/shipped';
import { FONT_FILES } from './font-files';
import { Typeface } from './typeface';

const ASCII = /[ -~]+/g;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}\p{Zl}\p{Zp}]/u;
const ATTACHED = /[\p{M}\p{Default_Ignorable_Code_Point}]/u;

export interface Typefaces {
  all: Typeface[];
  /** The characters that no font has. Each is drawn as an empty box. */
  missing: string[];
  /** An accent or a joiner stays in the font of the letter `before` it. */
  faceOf(character: string, before?: Typeface): Typeface;
}

const has = ({ font }: Typeface, character: string) =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** Chinese, Japanese and Korean share characters and draw them differently, so the text's own font comes first. */
function fallbacksFor(text: string): string[] {
  const { arabic, hebrew, thai, chinese, japanese, korean } = FONT_FILES;
  const own = [
    /[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text) && japanese,
    /\p{sc=Hangul}/u.test(text) && korean,
  ];
  return [
    ...new Set([arabic, hebrew, thai, ...own.filter((file) => file !== false), chinese, japanese, korean]),
  ];
}

/** Loads fonts until every character of the text has one. */
export async function typefacesFor(text: string): Promise<Typefaces> {
  const load = async (file: string, name: string) =>
    new Typeface(create(await loadFileBytes(file)) as Font, name);
  const general = await load(FONT_FILES.general, 'F');
  const faces = new Map<string, Typeface>();
  let missing = [...new Set(text.replace(ASCII, ''))].filter(
    (character) => !INVISIBLE.test(character) && !has(general, character),
  );

  for (const [at, file] of fallbacksFor(text).entries()) {
    if (missing.length === 0) break;
    const face = await load(file, `F${at}`);
    for (const character of missing) if (has(face, character)) faces.set(character, face);
    missing = missing.filter((character) => !faces.has(character));
  }

  return {
    missing,
    all: [general, ...new Set(faces.values())],
    faceOf(character, before) {
      const stays =
        before && ATTACHED.test(character) && (INVISIBLE.test(character) || has(before, character));
      return stays ? before : (faces.get(character) ?? general);
    },
  };
}
