import { GB, KB, MB } from '../core/limits';

const BYTE_UNITS = [
  { symbol: 'GB', size: GB },
  { symbol: 'MB', size: MB },
  { symbol: 'KB', size: KB },
];

/** "487 KB", "2.6 MB". */
export function formatBytes(bytes: number, language: string | undefined): string {
  const { symbol, size } = BYTE_UNITS.find((unit) => Math.round((bytes / unit.size) * 1000) >= 1000) ?? {
    symbol: 'B',
    size: 1,
  };
  const value = bytes / size;
  return `${value.toLocaleString(language, { maximumFractionDigits: value < 100 ? 1 : 0 })} ${symbol}`;
}
