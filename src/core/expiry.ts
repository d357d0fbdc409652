import { DAY_MS } from './time';

/** Long enough to retry an interrupted job the next day, or to open it again from History. */
const KEPT_MS = 2 * DAY_MS;

/** For the app's copies of the user's files, whose names start with the time at which they were made. */
export const isExpired = (name: string, now: number): boolean =>
  !(Math.abs(now - parseInt(name, 10)) < KEPT_MS);
