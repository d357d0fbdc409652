import { createContext, type PropsWithChildren, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';
import { space } from './theme';

/** True inside a screen that is two columns wide, and false again in a sheet over it. */
export const SideBySide = createContext(false);

/** Its two `Pane`s stand side by side where the screen has room, and otherwise one above the other. */
export function Panes({ children }: PropsWithChildren) {
  return <View style={useContext(SideBySide) ? styles.beside : styles.stacked}>{children}</View>;
}

export function Pane({ children }: PropsWithChildren) {
  return (
    <Stack gap="md" fill={useContext(SideBySide)}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.xl },
  stacked: { gap: space.md },
});
