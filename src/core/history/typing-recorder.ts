import type { HistoryDetails } from './entry';
import type { History } from './history';

const PAUSE_MS = 1500;

/** Takes the result after each change, or `null` while there is none. */
export type TypingRecorder = (details: HistoryDetails | null) => void;

/** Saves a live result to History once typing has stopped, unless it is the newest entry already. */
export function createTypingRecorder(history: History, onFailure: (error: unknown) => void): TypingRecorder {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function save(details: HistoryDetails) {
    const [newest] = await history.list({ filter: 'all', limit: 1 });
    if (JSON.stringify({ ...newest, ...details }) !== JSON.stringify(newest)) await history.add(details);
  }

  return (details) => {
    clearTimeout(timer);
    if (details) timer = setTimeout(() => void save(details).catch(onFailure), PAUSE_MS);
  };
}
