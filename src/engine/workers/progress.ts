/** Passes progress on only when it has moved by `step`, since each report from a worker is a message. */
export function inSteps(step: number, report: (fraction: number) => unknown): (fraction: number) => void {
  let reported = 0;
  return (fraction) => {
    if (Math.abs(fraction - reported) >= step) report((reported = fraction));
  };
}
