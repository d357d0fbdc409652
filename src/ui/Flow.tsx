// React Native's own switch for right to left takes a restart and does nothing in a browser. So it stays off, and the
// direction is set on a view, from which layout inherits it.
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

type Direction = 'ltr' | 'rtl';

/** The direction of the app's language. */
export const LanguageDirection = createContext<Direction>('ltr');

export const useIsRightToLeft = (): boolean => useContext(LanguageDirection) === 'rtl';

/**
 * A view that is laid out in the language's direction, or in the one given. What works in screen coordinates (a swipe,
 * a slider, a sideways list) goes in an `ltr` one and mirrors itself, since each platform would mirror it differently.
 */
export function Flow({ direction, style, ...rest }: ViewProps & { direction?: Direction }) {
  const { i18n } = useTranslation();
  const ofLanguage = useContext(LanguageDirection);
  const dir = direction ?? ofLanguage;
  if (Platform.OS !== 'web') return <View {...rest} style={[style, { direction: dir }]} />;
  const attributes: object = direction ? { dir } : { dir, lang: i18n.language };
  return <View {...rest} {...attributes} style={style} />;
}

/** For what reads from the left in every language: pictures, code, numbered tiles. */
export function LeftToRight(props: ViewProps) {
  return (
    <LanguageDirection value="ltr">
      <Flow {...props} direction="ltr" />
    </LanguageDirection>
  );
}
