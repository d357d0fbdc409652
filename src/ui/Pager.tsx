import { IconButton } from './Button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  /** Counted from 1. */
  position: number;
  total: number;
  labels: Record<'previous' | 'position' | 'next', string>;
  onChange: (position: number) => void;
}

/** Steps through several things. For one, it shows nothing. */
export function Pager({ position, total, labels, onChange }: Props) {
  if (total < 2) return null;
  return (
    <Stack row>
      <IconButton
        icon={ChevronLeftIcon}
        color="accent"
        label={labels.previous}
        disabled={position === 1}
        onPress={() => onChange(position - 1)}
      />
      <Stack fill>
        <Text variant="label" centered aria-live="polite">
          {labels.position}
        </Text>
      </Stack>
      <IconButton
        icon={ChevronRightIcon}
        color="accent"
        label={labels.next}
        disabled={position === total}
        onPress={() => onChange(position + 1)}
      />
    </Stack>
  );
}
