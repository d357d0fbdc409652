import { GB, KB, MB } from '../core/limits';
import { writeTime } from '../core/trim/time';

const BYTE_UNITS = [
  { symbol: 'GB', size: GB },
  { symbol: 'MB', size: MB },
  { symbol: 'KB', size: KB },
];

/** French counts in octets: Ko, Mo, Go. */
export const byteSymbol = (symbol: string, language: string | undefined): string =>
  language?.startsWith('fr') ? symbol.replace('B', 'o') : symbol;

/** "487 KB", "2.6 MB". */
export function formatBytes(bytes: number, language: string | undefined): string {
  const { symbol, size } = BYTE_UNITS.find((unit) => Math.round((bytes / unit.size) * 1000) >= 1000) ?? {
    symbol: 'B',
    size: 1,
  };
  const value = bytes / size;
  return `${value.toLocaleString(language, { maximumFractionDigits: value < 100 ? 1 : 0 })} ${byteSymbol(symbol, language)}`;
}

/** "0:07", "2:05", "1:02:05". */
export const formatDuration = (seconds: number): string => writeTime(Math.round(seconds));

/** Sets short facts on one line, leaving out those that do not apply. */
export const joinFacts = (facts: (string | false | undefined)[]): string => facts.filter(Boolean).join(' · ');
