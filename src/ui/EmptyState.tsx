import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, IconTile } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

type Props = PropsWithChildren<{ icon: Glyph; title: string; message?: string }>;

/** Fills a screen that has nothing to show, or has failed. Its children are what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Stack gap="lg" style={styles.centre}>
      <IconTile glyph={icon} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" centered>
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  words: { width: '100%', maxWidth: 360 },
});
