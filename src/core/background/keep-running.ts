import type { Background, ProgressNotice } from '../device/system';
import { isBusy, type Job, progressOf } from '../jobs/job';
import type { Runner } from '../jobs/runner';
import { pause } from '../time';

/** Android drops notices that come faster, and ends an app whose service is stopped while it is still starting. */
const BEAT_MS = 1000;
/** Most jobs end sooner, and are not worth a question. */
const BEATS_BEFORE_ASKING = 10;

/** Where the system refuses, the job still runs for as long as the app is in front. */
const ignoringRefusal = (call: Promise<void>) => call.catch(() => undefined);

/** Holds the system's leave to run from a job's start to its end, and interrupts the job if that runs out. */
export function keepJobsRunning(
  runner: Pick<Runner, 'jobs' | 'interrupt'>,
  background: Background,
  describe: (jobs: Job[]) => Omit<ProgressNotice, 'percent'>,
): void {
  let holding = false;
  let expired = false;

  function notice(): ProgressNotice {
    const jobs = runner.jobs.getState();
    return { ...describe(jobs), percent: Math.floor(progressOf(jobs.flatMap(({ items }) => items)) * 100) };
  }

  async function hold() {
    await ignoringRefusal(background.start(notice()));
    for (let beats = 1; ; beats += 1) {
      await pause(BEAT_MS);
      if (expired || !isBusy(runner.jobs.getState())) break;
      if (beats === BEATS_BEFORE_ASKING) background.askToNotify();
      await ignoringRefusal(background.update(notice()));
    }
    await ignoringRefusal(background.stop());
  }

  function look() {
    if (holding || !isBusy(runner.jobs.getState())) return;
    holding = true;
    expired = false;
    void hold().then(() => {
      holding = false;
      look();
    });
  }

  background.onExpired(() => {
    expired = true;
    runner.interrupt();
  });
  runner.jobs.subscribe(look);
  look();
}
