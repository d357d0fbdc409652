import { toUtf8 } from '../bytes';
import type { Files, LocalFile } from '../device/files';

const NAME_CHARACTERS = 32;

/** Typed or pasted text as a file for the Bench, named after its first words. It lasts until the next launch. */
export async function textAsFile(files: Files, text: string): Promise<LocalFile> {
  const bytes = toUtf8(text);
  const file = await files.createTemporary();
  await file.write(0, bytes).finally(file.close);
  const [firstLine = ''] = text.trim().split('\n', 1);
  const stem = [...firstLine.slice(0, 2 * NAME_CHARACTERS)].slice(0, NAME_CHARACTERS).join('');
  const name = stem === firstLine ? stem : stem.replace(/\s\S*$/, '');
  return { uri: file.uri, name: `${name.replace(/[\s.,:;]+$/, '')}.txt`, size: bytes.length };
}
