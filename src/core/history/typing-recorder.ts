import type { HistoryDetails } from './entry';
import type { History } from './history';

const PAUSE_MS = 1500;

/** `null` while there is no result. */
type Result = HistoryDetails | null;

/** Takes the result after each change, or a function that works it out when it is to be saved. */
type TypingRecorder = (result: Result | (() => Result)) => void;

/** Saves a live result to History once typing has stopped, unless it is the newest entry already. */
export function createTypingRecorder(history: History, onFailure: (error: unknown) => void): TypingRecorder {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function save(result: Result | (() => Result)) {
    const details = typeof result === 'function' ? result() : result;
    if (!details) return;
    const [newest] = await history.list({ filter: 'all', limit: 1 });
    if (JSON.stringify({ ...newest, ...details }) !== JSON.stringify(newest)) await history.add(details);
  }

  return (result) => {
    clearTimeout(timer);
    timer = setTimeout(() => void save(result).catch(onFailure), PAUSE_MS);
  };
}
