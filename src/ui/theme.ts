import { Appearance, Platform, StyleSheet, type TextStyle } from 'react-native';
import { createStore, useStore } from 'zustand';
import { type Colors, dark, light } from './palette';

export type Color = keyof Colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, full: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const typography = {
  figure: { fontSize: 34, lineHeight: 42, fontWeight: '600', letterSpacing: -0.5 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  code: {
    fontSize: 15,
    lineHeight: 22,
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    writingDirection: 'ltr',
  },
} as const satisfies Record<string, TextStyle>;

// In a browser `useColorScheme` keeps a copy in each component, and a render during a change leaves some behind.
const isDark = createStore(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => isDark.setState(colorScheme === 'dark'));

export const useIsDark = (): boolean => useStore(isDark);

export const useColors = (): Colors => (useIsDark() ? dark : light);

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
