import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, IconTile } from './Icon';
import { Stack } from './Stack';
import { space } from './theme';
import { CentredTitles } from './Titles';

type Props = PropsWithChildren<{ icon: Glyph; title: string; message?: string }>;

/** Fills a screen that has nothing to show, or has failed. Its children are what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Stack gap="lg" style={styles.centre}>
      <IconTile glyph={icon} size={64} />
      <View style={styles.words}>
        <CentredTitles title={title} subtitle={message} />
      </View>
      {children ? (
        <Stack gap="lg" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  words: { width: '100%', maxWidth: 360 },
  actions: { minWidth: 200 },
});
