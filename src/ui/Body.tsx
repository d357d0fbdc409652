import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from './theme';

export interface BodyProps {
  children: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that has its own list. */
  scrolls?: boolean;
}

/** What a screen and a sheet have under their title. */
export function Body({ children, footer, scrolls = true }: BodyProps) {
  return (
    <>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrolled]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixed]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  scrolled: { paddingBottom: space.lg },
  fixed: { flexShrink: 1 },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
