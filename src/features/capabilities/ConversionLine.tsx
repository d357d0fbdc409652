import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Capability } from '../../core/capabilities/sheet';
import { Badge } from '../../ui/Badge';
import { CardBlock } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { MARKS } from './marks';
import { Reason } from './Reason';

export function ConversionLine({ label, proOnly, availability }: Omit<Capability, 'id'>) {
  const { t } = useTranslation();
  const mark = MARKS[availability.state];
  return (
    <CardBlock accessible style={styles.line}>
      <Stack row gap="sm">
        <Stack row fill gap="sm">
          <Text variant="label">{label}</Text>
          {proOnly && <Badge label={t('capabilities.pro')} />}
        </Stack>
        <Text variant="caption" color={mark.color}>
          {t(`capabilities.${availability.state}`)}
        </Text>
        <Icon {...mark} size={16} />
      </Stack>
      <Reason availability={availability} />
    </CardBlock>
  );
}

const styles = StyleSheet.create({ line: { gap: space.xs } });
