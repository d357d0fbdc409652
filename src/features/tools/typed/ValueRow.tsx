import { StyleSheet } from 'react-native';
import { startOf } from '../../../core/excerpt';
import { CardBlock } from '../../../ui/Card';
import { CopyButton } from '../../../ui/CopyButton';
import { Spinner } from '../../../ui/Spinner';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space, TOUCH_TARGET } from '../../../ui/theme';

const LONGEST_SHOWN = 400;
/** It is large already, and much larger would break a short result in two. */
const FIGURE = { color: 'accent', maxFontSizeMultiplier: 1.3 } as const;

interface Props {
  label: string;
  /** What is copied. Without it, the row is busy. */
  value?: string;
  /** The value as it is easier to read. */
  shown?: string;
  /** `figure` is for a tool's only result, and `body` for one in words. */
  variant?: 'code' | 'figure' | 'body';
}

/** One result in a card, with its copy button. */
export function ValueRow({ label, value, shown = value, variant = 'code' }: Props) {
  return (
    <CardBlock style={styles.row}>
      <Stack fill role="group" aria-label={label}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {shown !== undefined && (
          <Text selectable variant={variant} {...(variant === 'figure' && FIGURE)}>
            {startOf(shown, LONGEST_SHOWN)}
          </Text>
        )}
      </Stack>
      <Stack style={styles.action}>
        {value === undefined ? <Spinner /> : <CopyButton label={label} text={value} />}
      </Stack>
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: space.sm },
  action: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center', marginEnd: -space.md },
});
