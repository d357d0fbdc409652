import { createContext, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** True inside something that is being swiped. A mouse ends a swipe with a click, which must press nothing. */
export const Swiping = createContext(false);

/** The base of every control: large enough for a thumb, with a role and a pressed state. */
export function Touchable({ style, onPress, ...rest }: Props) {
  const swiping = useContext(Swiping);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={swiping ? undefined : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
