import { createContext, useContext } from 'react';
import { AppState } from 'react-native';

/** In an iOS extension React Native takes the user's text size to be 0, and would scale all text by that. */
export const KNOWS_TEXT_SIZE = AppState.currentState !== 'extension';

/** Widths at the usual text size. Larger text leaves less room. */
const NARROW_BELOW = 360;
const WIDE_FROM = 720;
const LARGE_TEXT_ABOVE = 1.3;

/** These keep content at a readable width, centred: one column, or two side by side. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const spread = { ...column, maxWidth: 1040 } as const;

export function layoutOf(width: number, fontScale: number) {
  const textScale = KNOWS_TEXT_SIZE ? fontScale : 1;
  return {
    textScale,
    largeText: textScale > LARGE_TEXT_ABOVE,
    narrow: width / textScale < NARROW_BELOW,
    /** A tablet, or a phone on its side. */
    wide: width / textScale >= WIDE_FROM,
  };
}

type Layout = ReturnType<typeof layoutOf>;

export const LayoutContext = createContext(layoutOf(NARROW_BELOW, 1));

/** One fact about the room that the app has. */
export const useLayout = <Fact extends keyof Layout>(fact: Fact): Layout[Fact] =>
  useContext(LayoutContext)[fact];
