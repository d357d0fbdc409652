import { base64, base64urlnopad, type BytesCoder } from '@scure/base';
import { type Bytes, toUtf8 } from '../bytes';
import { catalogue, DOMAINS, formatLabel, recognise } from '../formats/catalogue';
import { Failure } from '../problems';
import { type FileKind, type Glimpse, glimpseOf, type LongResult } from './result';
import { type Disk, type Flow, flowOf, type Source } from './source';

export interface Base64Order {
  direction: 'encode' | 'decode';
  style: 'standard' | 'urlSafe' | 'dataUrl';
}

const TEXT: FileKind = { extension: 'txt', mime: 'text/plain' };
const UNKNOWN: FileKind = { extension: 'bin', mime: 'application/octet-stream' };

export const DATA_URL = /^\s*data:[^,]*;base64,/i;
/** The lines around a PEM key or certificate. */
const PEM_LINE = /-----(?:BEGIN|END) [A-Z\d ]+-----/g;
/** What may be the first half of such a line, whose dashes would pass for digits. */
const UNFINISHED_LINE = /\n-[-A-Z\d ]{0,60}$/;
/** What React Native draws on both platforms. */
const DRAWABLE = /^image\/(?:png|jpeg|gif|webp|bmp)$/;
const [GROUP_BYTES, GROUP_LENGTH] = [3, 4];

/** Every piece of a source or of decoded bytes but the last is a whole number of groups, so each is encoded by itself. */
const encoded =
  (flow: Flow, coder: BytesCoder, prefix = ''): Flow =>
  async (take) => {
    if (prefix) await take(toUtf8(prefix));
    await flow((bytes) => take(toUtf8(coder.encode(bytes))));
  };

const asDataUrl = (flow: Flow, kind: FileKind) =>
  encoded(flow, base64, `data:${kind.mime}${kind === TEXT ? ';charset=utf-8' : ''};base64,`);

/** Decodes either alphabet, without padding. As in browsers, spare bits in a last group need not be zero. */
function bytesOf(digits: string): Bytes {
  const filled = digits.padEnd(Math.ceil(digits.length / GROUP_LENGTH) * GROUP_LENGTH, 'A');
  return base64
    .decode(filled.replaceAll('-', '+').replaceAll('_', '/'))
    .slice(0, Math.floor((digits.length * GROUP_BYTES) / GROUP_LENGTH));
}

function assertPadding(afterDigits: string) {
  const stranger = /[^\w+/=-]/u.exec(afterDigits);
  if (stranger) throw new Failure('base64-character', { character: stranger[0] });
  if (!/^={0,2}$/.test(afterDigits)) throw new Failure('base64-padding');
}

const decoded =
  (flow: Flow): Flow =>
  async (take) => {
    const decoder = new TextDecoder();
    let rest: string | undefined;

    /** Decodes the whole groups, and keeps what is left of the last for the next piece. */
    function add(piece: string) {
      const text = (rest === undefined ? piece.replace(DATA_URL, '') : rest + piece)
        .replace(PEM_LINE, '')
        .replace(/\s+/g, '');
      const [{ length } = ''] = /^[\w+/-]*/.exec(text) ?? [];
      assertPadding(text.slice(length));
      const whole = length - (length % GROUP_LENGTH);
      rest = text.slice(whole);
      return take(bytesOf(text.slice(0, whole)));
    }

    let held = '';
    await flow((bytes) => {
      const piece = held + decoder.decode(bytes, { stream: true });
      [held = ''] = UNFINISHED_LINE.exec(piece) ?? [];
      return add(piece.slice(0, piece.length - held.length));
    });
    await add(held + decoder.decode());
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

async function decodedResult(flow: Flow, signal?: AbortSignal): Promise<LongResult> {
  const glimpse = await glimpseOf(flow, signal);
  const kind = kindOf(glimpse);
  const url =
    glimpse.size && DRAWABLE.test(kind.mime) ? await glimpseOf(asDataUrl(flow, kind), signal) : null;
  return { ...glimpse, flow, warnings: [], kind, picture: url?.size ? url.text : null };
}

export async function convertBase64(
  disk: Disk,
  source: Source,
  { direction, style }: Base64Order,
  signal?: AbortSignal,
): Promise<LongResult> {
  const given = flowOf(disk, source);
  if (direction === 'decode') return decodedResult(decoded(given), signal);
  const flow =
    style === 'dataUrl'
      ? asDataUrl(given, kindOf(await glimpseOf(given, signal)))
      : encoded(given, style === 'urlSafe' ? base64urlnopad : base64);
  return { ...(await glimpseOf(flow, signal)), flow, warnings: [], kind: TEXT };
}

const JUDGED_LENGTH = 4000;

/** Whether pasted text is surely Base64. Any long word is valid Base64, so it must also decode to readable text. */
export function isBase64Text(text: string): boolean {
  const start = text
    .slice(0, JUDGED_LENGTH)
    .trim()
    .replace(/[\r\n]/g, '');
  if (!/^(?:[\w+/-]{16,}={0,2}|[\w+/-]{6,}={1,2})$/.test(start) || !/[a-z]/.test(start)) return false;
  const bytes = bytesOf(start.replaceAll('=', ''));
  return !/(?!\s)\p{C}|\ufffd/u.test(new TextDecoder().decode(bytes, { stream: true }));
}
