import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useFieldError } from './form';
import { InlineNotice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the theme's colours. It needs an `aria-label`. */
export function Input({ style, ...rest }: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...rest}
      style={[styles.input, rest.multiline && styles.multiline, style]}
    />
  );
}

interface Props extends InputProps {
  label: string;
  error?: string;
  /** Inside the box, after the text, such as a copy button. */
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, style, ...input }: Props) {
  const styles = useStyles();
  useFieldError(label, error);
  return (
    <Stack gap="xs">
      <Text variant="captionStrong" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <Input aria-label={label} {...input} style={[styles.boxed, style]} />
        {trailing}
      </View>
      {error ? <InlineNotice tone="danger" message={error} /> : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  label: { marginHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  boxed: { flex: 1, paddingHorizontal: space.md, borderRadius: radius.md },
  invalid: { borderColor: colors.danger },
}));
