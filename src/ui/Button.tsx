import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type Color, radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  soft: { ground: 'softAccent', ink: 'accent' },
  danger: { ground: 'softDanger', ink: 'danger' },
  plain: { ground: undefined, ink: 'accent' },
} as const;
const DISABLED = { ground: 'line', ink: 'muted' } as const;

export type ButtonVariant = keyof typeof LOOKS;

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props extends Action {
  variant?: ButtonVariant;
  icon?: Glyph;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled = false, busy = false }: Props) {
  const colors = useColors();
  const { ground, ink } = disabled ? DISABLED : LOOKS[variant];
  const filled = variant !== 'plain' && ground && [styles.filled, { backgroundColor: colors[ground] }];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, filled]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon glyph={icon} color={ink} />}
      <Text variant={filled ? 'button' : 'label'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Its label is spoken, not shown. */
export const IconButton = memo(function IconButton({
  icon,
  label,
  color = 'muted',
  ...rest
}: Action & { icon: Glyph; color?: Color }) {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.icon, rest.disabled && styles.faded]}>
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  filled: { minHeight: 52, borderRadius: radius.lg },
  icon: { alignItems: 'center' },
  faded: { opacity: 0.4 },
});
