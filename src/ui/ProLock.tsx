import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { LockIcon } from './icons';
import type { Color } from './theme';

/** Marks what needs Pro. */
export function ProLock({ color, size = 16 }: { color?: Color; size?: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.needsPro')}>
      <Icon glyph={LockIcon} color={color} size={size} />
    </View>
  );
}
