/** Nothing announces a change of the clock or the time zone, so the clock is also looked at this often. */
const CLOCK_CHECK_MS = 15_000;

/** The local day, as YYYY-MM-DD. */
export function localDay(moment: Date): string {
  const parts = [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Tells when the local day changes, until the returned function is called. */
export function watchDay(now: () => Date, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function waitFrom(moment: Date) {
    const midnight = new Date(moment.getFullYear(), moment.getMonth(), moment.getDate() + 1);
    timer = setTimeout(
      () => {
        const later = now();
        waitFrom(later);
        if (localDay(later) !== localDay(moment)) onChange();
      },
      Math.min(midnight.getTime() - moment.getTime(), CLOCK_CHECK_MS),
    );
  }

  waitFrom(now());
  return () => clearTimeout(timer);
}
