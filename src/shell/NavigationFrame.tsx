import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type PropsWithChildren, useContext } from 'react';
import { LanguageDirection } from '../ui/Flow';
import { useColors, useIsDark } from '../ui/theme';

/** "Contained" keeps a sheet inside the app's own view on iOS, under its dialogs and toasts. */
export const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** Holds one root's navigator, in the app's colours and direction. */
export function NavigationFrame({ seeThrough, children }: PropsWithChildren<{ seeThrough?: boolean }>) {
  const { accent, background: ground, card, text, line, danger } = useColors();
  const background = seeThrough ? 'transparent' : ground;
  const colors = { primary: accent, background, card, text, border: line, notification: danger };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: useIsDark(), colors }}
      direction={useContext(LanguageDirection)}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
