import { inAscii } from '../numbers/digits';

const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
/** Past the first part, minutes and seconds stay under 60. */
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d*):([0-5]?\d(?:\.\d*)?)$/;
const SPELLED = new RegExp(`^(?:${NUMBER}h)?(?:${NUMBER}(?:min|m|['’′]))?(?:${NUMBER}(?:sec|s|["”]|′′)?)?$`);
/** "1h30" is an hour and a half to some, and an hour and 30 seconds to others. */
const AMBIGUOUS = /h[\d.]+$/;

const MS = 1000;

/** Reads "90", "1:30", "1:30,5", "1:02:03.25" or "1m 30s" as seconds. */
export function readTime(typed: string): number | undefined {
  const text = inAscii(typed)
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .replace(',', '.');
  const parts = text && !AMBIGUOUS.test(text) && (CLOCK.exec(text) ?? SPELLED.exec(text));
  if (!parts) return undefined;
  const seconds = parts.slice(1).reduce((sum, part) => sum * 60 + (Number(part) || 0), 0);
  return Number.isSafeInteger(Math.round(seconds * MS)) ? Math.round(seconds * MS) / MS : undefined;
}

/** "0:07", "2:05.5", "1:02:05.125". */
export function writeTime(seconds: number): string {
  const ms = Math.round(seconds * MS);
  const whole = Math.floor(ms / MS);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60)];
  const twoDigits = (part: number) => String(part % 60).padStart(2, '0');
  const fraction = String((ms % MS) / MS).slice(1);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole)}${fraction}`;
}

/** The same, to a tenth of a second. */
export const writeLength = (seconds: number): string => writeTime(Math.round(seconds * 10) / 10);
