// A phone's player cannot open every format that the app converts, and seeks only roughly in some that it can. So
// the engine decodes what is played, an excerpt at a time, and what is heard is exactly what a trim keeps.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { deferred } from '../../core/deferred';
import type { Engine } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
import type { Range } from '../../core/trim/range';

/** The first is short, so that the sound starts at once. */
const EXCERPT_SEC = { first: 15, later: 60 };
const UPDATE_MS = 100;

interface Control {
  signal: AbortSignal;
  onTime: (seconds: number) => void;
}

async function playThrough(uri: string, { signal, onTime }: Control): Promise<void> {
  const ended = deferred();
  const stop = () => ended.resolve();
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_MS });
  const listener = player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
    if (error) ended.reject(new Error(error));
    else if (didJustFinish) stop();
    else onTime(currentTime);
  });
  signal.addEventListener('abort', stop);
  try {
    player.play();
    await ended.promise;
  } finally {
    signal.removeEventListener('abort', stop);
    listener.remove();
    player.pause();
    player.remove();
    player.release();
  }
}

/** Resolves when the range has been played, or the signal has stopped it. */
export async function play(
  engine: Engine,
  input: Input,
  range: Range,
  { signal, onTime }: Control,
): Promise<void> {
  function prepare(start: number, seconds: number) {
    if (start >= range.end) return undefined;
    const end = Math.min(range.end, start + seconds);
    const preview = engine.preview(input, { kind: 'sound', start, end }, signal);
    // Its failure is met when its turn comes, if it does.
    preview.catch(() => undefined);
    return { start, end, preview };
  }

  await setAudioModeAsync({ playsInSilentMode: true });
  let next = prepare(range.start, EXCERPT_SEC.first);
  while (next) {
    const { start, end, preview } = next;
    const { sound } = await preview;
    if (!sound || signal.aborted) return;
    next = prepare(end, EXCERPT_SEC.later);
    await playThrough(sound, { signal, onTime: (seconds) => onTime(Math.min(end, start + seconds)) });
  }
}
