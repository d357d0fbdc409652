export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Aborts the work and rejects when the time is up, or `control` is aborted. React Native has no `AbortSignal.timeout`. */
export function inTime<T>(
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
  control = new AbortController(),
): Promise<T> {
  const { signal } = control;
  const timer = setTimeout(() => control.abort(), ms);
  return new Promise<T>((resolve, reject) => {
    const giveUp = () => reject(new Error('The work was aborted.'));
    signal.addEventListener('abort', giveUp);
    if (signal.aborted) giveUp();
    else work(signal).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
