import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type Color, useColors } from './theme';

export function Spinner({ color = 'accent' }: { color?: Color }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.working')} color={useColors()[color]} />;
}
