import type { PdfProblem } from '../../../core/formats/pdf';
import type { Original } from './original';

/** Removes what cannot hold in a rewritten file, and names each kind that there was. */
export function dropWhatCannotHold(
  { catalog, trailer, dicts }: Original,
  changesPages: boolean,
): PdfProblem[] {
  // A signature covers the exact bytes of its file. Left in, it would have readers call the new one tampered with.
  const signed = dicts.filter((field) => field.dict('V')?.has('ByteRange'));
  for (const field of signed) field.delete('V');
  catalog.assign({ Perms: undefined, DSS: undefined }).dict('AcroForm')?.delete('SigFlags');

  const losses: (PdfProblem | false)[] = [
    signed.length > 0 && 'signature-dropped',
    trailer.has('Encrypt') && 'restrictions-dropped',
    changesPages && catalog.get('NeedsRendering') === true && 'dynamic-form-dropped',
  ];
  return losses.filter((loss) => loss !== false);
}
