// libpdf parses, repairs and decrypts. Its own objects are not kept, since it writes them back with numbers rounded.
import { PDF, PdfDict, type PdfObject, type PdfRef, PdfStream } from '@libpdf/core';
import type { Bytes } from '../../io/bytes';
import { byteText, Dict, indirect, type Value } from './values';

/** Without what these refer to, a page is missing or blank. */
const VITAL_KEYS = new Set(['Root', 'Pages', 'Kids', 'Contents', 'Resources']);

export interface ParsedPdf {
  trailer: Dict;
  version: string;
  /** Every dictionary and stream that is in use. */
  dicts: Dict[];
  /** Those that refer to something that a page needs, and that could not be read. */
  holed: Set<Dict>;
}

export async function parsePdf(bytes: Bytes): Promise<ParsedPdf> {
  const pdf = await keepingNames(() => PDF.load(bytes));
  if (!pdf.isAuthenticated) throw new Error('It could not be decrypted.');
  return keepingNames(() => convertAll(pdf));
}

/**
 * libpdf reads an escaped name as UTF-8, which destroys one in another encoding, such as the name of a Chinese font
 * or a check box's "Männlich". It has no setting for this, so while it parses, its decoder keeps bytes as they are.
 */
function keepingNames<T>(parse: () => T): T {
  const { decode } = TextDecoder.prototype;
  TextDecoder.prototype.decode = byteText;
  try {
    return parse();
  } finally {
    TextDecoder.prototype.decode = decode;
  }
}

function convertAll(pdf: PDF): ParsedPdf {
  const parsed: ParsedPdf = { trailer: new Dict(), version: pdf.version, dicts: [], holed: new Set() };
  const known = new Map<number, Value>();
  // Chains of references, as among bookmarks, can be longer than the stack is deep.
  const unfilled: [PdfDict, Dict][] = [[pdf.context.info.trailer, parsed.trailer]];

  const lost = new Set<number>();
  let holder = parsed.trailer;

  function follow(ref: PdfRef, key: string): Value {
    const number = ref.objectNumber;
    if (!known.has(number)) {
      known.set(number, null);
      const object = pdf.getObject(ref);
      if (!object) lost.add(number);
      const value = object && convert(object, key);
      known.set(number, typeof value === 'object' && value ? indirect(value) : value);
    }
    if (lost.has(number) && VITAL_KEYS.has(key)) parsed.holed.add(holder);
    return known.get(number) ?? null;
  }

  function convert(object: PdfObject, key: string): Value {
    if (object instanceof PdfDict) {
      const dict = new Dict();
      if (object instanceof PdfStream) dict.data = object.data as Bytes;
      unfilled.push([object, dict]);
      parsed.dicts.push(dict);
      return dict;
    }
    if (object.type === 'ref') return follow(object, key);
    if (object.type === 'array') return object.toArray().map((item) => convert(item, key));
    if (object.type === 'string') return object.bytes as Bytes;
    return 'value' in object ? object.value : null;
  }

  for (const [from, dict] of unfilled) {
    holder = dict;
    for (const [{ value: key }, object] of from)
      if (key !== 'Length' || !dict.data) dict.set(key, convert(object, key));
  }
  return parsed;
}
