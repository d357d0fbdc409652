import type { ComponentProps, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  title: string;
  subtitle?: ReactNode;
}

/** A title over a caption, in the room that its line leaves. Other props go to the title. */
export function Titles({ title, subtitle, ...text }: Props) {
  return (
    <Stack fill>
      <Text variant="label" {...text}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The same in the middle of a dialog or an empty screen. */
export function CentredTitles({ title, subtitle }: Pick<Props, 'title' | 'subtitle'>) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      {subtitle ? (
        <Text color="muted" centered>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
