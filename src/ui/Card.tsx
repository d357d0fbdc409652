import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

const LINE = 1;

/**
 * Holds rows and blocks. Each draws a line above itself and the card clips the first, so that they are divided
 * however deep in other components they are made.
 */
export function Card({ children, style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      <View style={styles.clip}>
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

/** One division of a card, for any content. */
export function CardBlock({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().block, style]} />;
}

/** A small heading and what belongs under it. */
export function Section({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="captionStrong" color="muted" style={useStyles().label}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: LINE,
    borderRadius: radius.lg,
  },
  clip: { overflow: 'hidden' },
  content: { marginTop: -LINE, paddingHorizontal: space.lg },
  block: { borderTopColor: colors.line, borderTopWidth: LINE, paddingVertical: space.md, gap: space.sm },
  label: { marginTop: space.sm, marginHorizontal: space.xs },
}));
