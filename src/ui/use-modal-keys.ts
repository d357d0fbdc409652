import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

const TAB_STOPS = ':is(a[href], button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

/** The dialogs and sheets that are open. Only the last takes keys. */
const layers: HTMLElement[] = [];

function keepTabInside(layer: HTMLElement, event: KeyboardEvent) {
  const stops = Array.from(layer.querySelectorAll<HTMLElement>(TAB_STOPS));
  if (event.shiftKey) stops.reverse();
  const at = stops.findIndex((stop) => stop === layer.ownerDocument.activeElement);
  if (at >= 0 && at < stops.length - 1) return;
  event.preventDefault();
  stops[0]?.focus();
}

function takeKeys(layer: HTMLElement, close: () => void) {
  const page = layer.ownerDocument;
  const opener = page.activeElement as HTMLElement | null;
  const listening = new AbortController();
  const on = (type: 'keydown' | 'keyup', key: string, handle: (event: KeyboardEvent) => void) =>
    page.addEventListener(type, (event) => event.key === key && layers.at(-1) === layer && handle(event), {
      capture: true,
      signal: listening.signal,
    });

  on('keydown', 'Tab', (event) => keepTabInside(layer, event));
  on('keyup', 'Escape', (event) => {
    // A `Modal` underneath would close on the same key.
    event.stopPropagation();
    close();
  });
  layers.push(layer);
  layer.tabIndex = -1;
  layer.style.outline = 'none';
  if (!layer.contains(opener)) layer.focus({ preventScroll: true });

  return () => {
    listening.abort();
    layers.splice(layers.indexOf(layer), 1);
    opener?.focus({ preventScroll: true });
  };
}

/** In a browser, holds the focus inside the view that takes this ref, and closes it on Escape. */
export function useModalKeys(onClose: () => void) {
  const view = useRef<View>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS === 'web') return takeKeys(view.current as unknown as HTMLElement, () => close());
  }, []);
  return view;
}
