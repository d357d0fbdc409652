import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useFieldError } from './form';
import { useLayout } from './layout';
import { InlineNotice } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { InputBox } from './TextField';
import { space, themedStyles } from './theme';

const INPUT_WIDTH = 80;
const MAX_INPUT_SCALE = 1.5;

export type Reading<T> = { value: T | undefined; error?: undefined } | { error: string };

export interface FieldRowProps<T> extends Pick<TextInputProps, 'placeholder' | 'inputMode'> {
  label: string;
  hint?: string;
  unit?: string;
  /** Icon buttons after the field. */
  actions?: ReactNode;
  /** `undefined` is an empty field. */
  value: T | undefined;
  /** Hears only of valid text. Invalid text shows its error and blocks the surrounding form. */
  onChange: (value: T | undefined) => void;
  read: (text: string) => Reading<T>;
  write: (value: T) => string;
}

/** A row with a short typed value at its end. */
export function FieldRow<T extends string | number>({
  label,
  hint,
  unit,
  actions,
  value,
  onChange,
  read,
  write,
  ...input
}: FieldRowProps<T>) {
  const styles = useStyles();
  const textScale = useLayout('textScale');
  // What was typed stands until the value is changed from elsewhere.
  const [typed, setTyped] = useState<{ text: string; value: T | undefined }>();
  if (typed && typed.value !== value) setTyped(undefined);

  const readingOf = (text: string): Reading<T> => (text.trim() ? read(text) : { value: undefined });
  const text = typed?.text ?? (value === undefined ? '' : write(value));
  const { error } = readingOf(text);
  useFieldError(label, error);

  function type(next: string) {
    const reading = readingOf(next);
    setTyped({ text: next, value: reading.error === undefined ? reading.value : value });
    if (reading.error === undefined) onChange(reading.value);
  }

  const width = INPUT_WIDTH * Math.min(textScale, MAX_INPUT_SCALE);
  const field = (
    <InputBox
      {...input}
      aria-label={label}
      accessibilityHint={unit}
      value={text}
      error={error}
      onChangeText={type}
      enterKeyHint="done"
      selectTextOnFocus
      trailing={
        unit ? (
          <Text variant="label" color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
      boxStyle={styles.box}
      style={[styles.input, { width }]}
    />
  );
  return (
    <Row title={label} subtitle={hint} trailing={field} actions={actions}>
      {error ? <InlineNotice tone="danger" message={error} /> : null}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { alignItems: 'center', borderColor: colors.background, backgroundColor: colors.background },
  input: { paddingHorizontal: space.xs, fontWeight: '500', textAlign: 'center' },
  unit: { marginEnd: space.md },
}));
