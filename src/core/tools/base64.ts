import { base64, base64urlnopad } from '@scure/base';
import { catalogue, DOMAINS, formatLabel, recognise } from '../formats/catalogue';
import { Failure } from '../problems';
import { type FileKind, type Glimpse, glimpseOf, type LongResult } from './result';
import { type Bytes, type Disk, type Flow, flowOf, type Source, utf8 } from './source';

export interface Base64Order {
  direction: 'encode' | 'decode';
  urlSafe?: boolean;
}

const TEXT: FileKind = { extension: 'txt', mime: 'text/plain' };
const UNKNOWN: FileKind = { extension: 'bin', mime: 'application/octet-stream' };

export const DATA_URL = /^\s*data:[^,]*;base64,/i;
/** Line breaks, and the lines around a PEM key or certificate. */
const WRAPPING = /-----(?:BEGIN|END) [A-Z\d ]+-----|\s/g;
const [GROUP_BYTES, GROUP_LENGTH] = [3, 4];

/** Every slice of a source but the last is a whole number of groups, so each is encoded by itself. */
const encoded =
  (flow: Flow, urlSafe = false): Flow =>
  (take) =>
    flow((bytes) => take(utf8((urlSafe ? base64urlnopad : base64).encode(bytes))));

/** Decodes either alphabet, without padding. As in browsers, spare bits in a last group need not be zero. */
function bytesOf(digits: string): Bytes {
  const filled = digits.padEnd(Math.ceil(digits.length / GROUP_LENGTH) * GROUP_LENGTH, 'A');
  return base64
    .decode(filled.replaceAll('-', '+').replaceAll('_', '/'))
    .slice(0, Math.floor((digits.length * GROUP_BYTES) / GROUP_LENGTH));
}

const decoded =
  (flow: Flow): Flow =>
  async (take) => {
    const decoder = new TextDecoder();
    let rest: string | undefined;

    /** Decodes the whole groups, and keeps what is left of the last for the next piece. */
    function add(piece: string) {
      const text = (rest === undefined ? piece.replace(DATA_URL, '') : rest + piece).replace(WRAPPING, '');
      const stranger = /[^\w+/=-]/u.exec(text);
      if (stranger) throw new Failure('base64-character', { character: stranger[0] });
      if (/=[^=]|={3}/.test(text)) throw new Failure('base64-padding');
      const { length } = text.replace(/=+$/, '');
      const whole = length - (length % GROUP_LENGTH);
      rest = text.slice(whole);
      return take(bytesOf(text.slice(0, whole)));
    }

    await flow((bytes) => add(decoder.decode(bytes, { stream: true })));
    await add(decoder.decode());
    const last = (rest ?? '').replaceAll('=', '');
    if (last.length === 1) throw new Failure('base64-cut-short');
    await take(bytesOf(last));
  };

/** Names decoded bytes by their content, so that the saved file opens. */
function kindOf({ head, text }: Glimpse): FileKind {
  const found = recognise({ bytes: head, extension: '' });
  if (!found || (text !== null && found.domain !== 'image' && found.domain !== 'pdf'))
    return text === null ? UNKNOWN : TEXT;
  const target = DOMAINS.map((domain) => catalogue[domain].targets[found.format]).find(Boolean);
  return {
    label: formatLabel(found),
    extension: target?.extension ?? found.format,
    mime: target?.mime ?? UNKNOWN.mime,
  };
}

export async function convertBase64(
  disk: Disk,
  source: Source,
  { direction, urlSafe }: Base64Order,
  signal?: AbortSignal,
): Promise<LongResult> {
  const given = flowOf(disk, source);
  const flow = direction === 'encode' ? encoded(given, urlSafe) : decoded(given);
  const glimpse = await glimpseOf(flow, signal);
  return { ...glimpse, flow, warnings: [], kind: direction === 'encode' ? TEXT : kindOf(glimpse) };
}

/** Whether pasted text is surely Base64. Any long word is valid Base64, so it must also decode to readable text. */
export function isBase64Text(text: string): boolean {
  const start = text
    .slice(0, 4000)
    .trim()
    .replace(/[\r\n]/g, '');
  if (!/^(?:[\w+/-]{16,}={0,2}|[\w+/-]{6,}={1,2})$/.test(start) || !/[a-z]/.test(start)) return false;
  const bytes = bytesOf(start.replaceAll('=', ''));
  return !/[^\P{C}\s]|\ufffd/u.test(new TextDecoder().decode(bytes, { stream: true }));
}
