import { Platform, StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const light = {
  background: '#F5F6F4',
  card: '#FFFFFF',
  line: '#E1E5E2',
  /** The edge of a control that has no label of its own inside it: 3:1 on a card. */
  outline: '#858F8B',
  text: '#16201D',
  muted: '#5A6662',
  accent: '#0B6E5C',
  onAccent: '#FFFFFF',
  softAccent: '#E2F1EC',
  danger: '#B3261E',
  softDanger: '#FBEAE8',
  warning: '#805200',
  softWarning: '#FCF1DA',
  scrim: 'rgba(8, 12, 11, 0.48)',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  background: '#0F1413',
  card: '#1A211F',
  line: '#2A3330',
  outline: '#6B7873',
  text: '#ECF1EF',
  muted: '#9BA8A3',
  accent: '#5FD4B8',
  onAccent: '#06231C',
  softAccent: '#17332C',
  danger: '#FF9C92',
  softDanger: '#3A1D1A',
  warning: '#F0C36B',
  softWarning: '#33290F',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, full: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Keeps content at a readable width, centred, on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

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

export const useIsDark = (): boolean => useColorScheme() === 'dark';

export const useColors = (): Colors => (useIsDark() ? dark : light);

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
