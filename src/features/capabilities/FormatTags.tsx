import { useTranslation } from 'react-i18next';
import type { Capability } from '../../core/capabilities/sheet';
import { joinFacts } from '../../locales/formats';
import { CardBlock } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { MARKS } from './marks';
import { Reason } from './Reason';

/** The formats that a domain reads, each with its mark, and the reason for any that it cannot. */
export function FormatTags({ label, formats }: { label: string; formats: Capability[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CardBlock>
      <Text variant="label">{label}</Text>
      <Stack row wrap gap="xs">
        {formats.map(({ id, label: format, availability: { state } }) => (
          <Stack
            key={id}
            row
            gap="xs"
            accessible
            role="img"
            aria-label={joinFacts([format, t(`capabilities.${state}`)])}
            style={[styles.tag, state === 'unavailable' && styles.unavailable]}
          >
            <Icon {...MARKS[state]} size={13} />
            <Text variant="caption">{format}</Text>
          </Stack>
        ))}
      </Stack>
      {formats.map(({ id, availability }) => (
        <Reason key={id} availability={availability} />
      ))}
    </CardBlock>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
  unavailable: { backgroundColor: colors.softDanger },
}));
