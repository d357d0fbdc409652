import { useEffect, useRef, useState } from 'react';
import type { Input } from '../../core/formats/types';
import type { Range } from '../../core/trim/range';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';
import { play } from './play';

/** Plays up to the range's end. It stops when the range changes. `position` is `undefined` while nothing plays. */
export function usePlayback(input: Input, { start, end }: Range) {
  const { engine } = useApp();
  const { attempt } = useOverlays();
  const [position, setPosition] = useState<number>();
  const playing = useRef<AbortController>(undefined);

  const stop = () => playing.current?.abort();
  useEffect(() => stop, [input, start, end]);

  function playFrom(from: number) {
    stop();
    const controller = (playing.current = new AbortController());
    const { signal } = controller;
    signal.addEventListener('abort', () => setPosition(undefined));
    setPosition(from);
    attempt(async () => {
      try {
        await play(engine, input, { start: from, end }, { signal, onTime: setPosition });
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        controller.abort();
      }
    });
  }

  return { position, playFrom, stop };
}
