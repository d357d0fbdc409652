import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon } from './icons';
import { useLayout } from './layout';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const TONES = {
  info: { glyph: InfoIcon, ink: 'accent', ground: 'softAccent' },
  success: { glyph: CircleCheckIcon, ink: 'accent', ground: 'softAccent' },
  warning: { glyph: TriangleAlertIcon, ink: 'warning', ground: 'softWarning' },
  danger: { glyph: CircleAlertIcon, ink: 'danger', ground: 'softDanger' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  message: string;
}

/** A line of help, warning or error beside what it is about. */
export function InlineNotice({ tone = 'info', message }: Props) {
  const { glyph, ink } = TONES[tone];
  return (
    <Stack gap="sm" role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.line}>
      <Icon glyph={glyph} color={ink} size={17 * useLayout('textScale')} />
      <Text variant="caption" color={ink}>
        {message}
      </Text>
    </Stack>
  );
}

/** The same in a tinted box, which may hold a button. */
export function Notice({ tone = 'info', message, children }: PropsWithChildren<Props>) {
  const colors = useColors();
  return (
    <Stack gap="xs" style={[styles.box, { backgroundColor: colors[TONES[tone].ground] }]}>
      <InlineNotice tone={tone} message={message} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  box: { padding: space.md, borderRadius: radius.md },
});
