import type { DataOrder } from '../data/convert';
import type { LocalFile } from '../device/files';
import { excerpt } from '../excerpt';
import type { Base64Order } from './base64';
import type { TimeUnit } from './timestamp';

/** What each tool has beside its text. Where there is a file, it stands in the text's place. */
interface Settings {
  bases: { from: number; to: number };
  colour: unknown;
  timestamp: { unit?: TimeUnit };
  roman: unknown;
  data: Partial<DataOrder>;
  base64: Base64Order;
  hash: { expected: string };
}

export type Tool = keyof Settings;

/** All that a tool's screen holds: what Paste opens it with, and what History keeps. */
export type ToolInput<T extends Tool = Tool> = {
  [Name in T]: { tool: Name; text: string; file?: LocalFile } & Settings[Name];
}[T];

export const BLANK: { [T in Tool]: ToolInput<T> } = {
  bases: { tool: 'bases', text: '', from: 10, to: 36 },
  colour: { tool: 'colour', text: '' },
  timestamp: { tool: 'timestamp', text: '' },
  roman: { tool: 'roman', text: '' },
  data: { tool: 'data', text: '' },
  base64: { tool: 'base64', text: '', direction: 'encode', style: 'standard' },
  hash: { tool: 'hash', text: '', expected: '' },
};

export const TOOLS = Object.keys(BLANK) as Tool[];

export interface ToolDetails {
  kind: 'tool';
  input: ToolInput;
  /** The start of the text, or the file's name. */
  source: string;
  /** The start of the result, or its format. */
  result: string;
}

/** History reads a page of entries whole, so longer text is left out of one. */
export const LONGEST_KEPT = 100_000;
const TITLE_PART_LENGTH = 24;

export function detailsOf(input: ToolInput, result: string): ToolDetails {
  return {
    kind: 'tool',
    input: input.text.length > LONGEST_KEPT ? { ...input, text: '' } : input,
    source: excerpt(input.file?.name ?? input.text, TITLE_PART_LENGTH),
    result: excerpt(result, TITLE_PART_LENGTH),
  };
}
