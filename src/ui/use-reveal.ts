import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Keeps the chosen item of a horizontal scroll view in the middle, also when something else chooses it. */
export function useReveal<T>(chosen: T) {
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
  const middles = useRef(new Map<T, number>());

  const reveal = useCallback(
    (animated: boolean) => {
      const middle = middles.current.get(chosen);
      if (middle === undefined || width.current === 0) return;
      scroller.current?.scrollTo({ x: Math.max(0, middle - width.current / 2), animated });
    },
    [chosen],
  );
  useEffect(() => reveal(true), [reveal]);

  return {
    scroller,
    measureScroller({ nativeEvent: { layout } }: LayoutChangeEvent) {
      width.current = layout.width;
      reveal(false);
    },
    measureItem(item: T, { nativeEvent: { layout } }: LayoutChangeEvent) {
      middles.current.set(item, layout.x + layout.width / 2);
      if (item === chosen) reveal(false);
    },
  };
}
