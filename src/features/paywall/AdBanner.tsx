import { useQuery } from '@tanstack/react-query';
import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../shell/app-context';
import { themedStyles } from '../../ui/theme';
import { useIsPro } from './use-standing';

/** Takes no room until an ad has loaded. */
export function AdBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ads } = useApp();
  const { data: banner } = useQuery({
    queryKey: ['banner', useIsPro()],
    queryFn: ads.banner,
    structuralSharing: false,
  });
  if (!isValidElement(banner)) return null;
  return (
    <View role="complementary" aria-label={t('paywall.advertisement')} style={styles.banner}>
      {banner}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
}));
