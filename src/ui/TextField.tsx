import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { isolated } from '../locales/i18n';
import { useIsRightToLeft } from './Flow';
import { useFieldError } from './form';
import { KNOWS_TEXT_SIZE } from './layout';
import { InlineNotice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the theme's colours. It needs an `aria-label`. */
export function Input({ style, placeholder, ...rest }: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  const rightToLeft = useIsRightToLeft();
  // Several lines of text each take their own side.
  const fromRight = rightToLeft && !(rest.multiline && rest.value);
  return (
    <TextInput
      allowFontScaling={KNOWS_TEXT_SIZE}
      autoCapitalize="none"
      autoCorrect={false}
      // An empty field has no letter to take its direction from.
      placeholder={rightToLeft && placeholder ? isolated(placeholder) : placeholder}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...rest}
      style={[styles.input, rest.multiline && styles.multiline, fromRight && styles.fromRight, style]}
    />
  );
}

interface BoxProps extends InputProps {
  error?: string;
  /** Inside the box, after the text, such as a unit or a copy button. */
  trailing?: ReactNode;
  boxStyle?: ViewStyle;
}

/** An input in a box, whose edge shows focus and errors in place of a browser's ring round the text alone. */
export function InputBox({ error, trailing, boxStyle, style, onFocus, onBlur, ...input }: BoxProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, focused && styles.focused, Boolean(error) && styles.invalid]}>
      <Input
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.boxed, style]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ label, error, ...input }: BoxProps & { label: string }) {
  const styles = useStyles();
  useFieldError(label, error);
  return (
    <Stack gap="xs">
      <Text variant="captionStrong" color="muted" style={styles.label}>
        {label}
      </Text>
      <InputBox aria-label={label} error={error} {...input} />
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
  fromRight: { textAlign: 'right' },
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
  boxed: { flexGrow: 1, width: 0, paddingHorizontal: space.md, outlineStyle: 'solid', outlineWidth: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
