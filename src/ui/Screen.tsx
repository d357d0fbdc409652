import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Body, type BodyProps } from './Body';
import { IconButton } from './Button';
import { ChevronLeftIcon } from './icons';
import { column, spread, useLayout } from './layout';
import { SideBySide } from './Panes';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, themedStyles } from './theme';

interface Props extends BodyProps {
  title: string;
  /** At the end of the title's line. */
  action?: ReactNode;
  /** For a screen that is pushed over the tabs. It then keeps clear of every edge itself. */
  onBack?: () => void;
  /** Its content is in `Panes`, so on a tablet it is two columns wide. */
  paned?: boolean;
}

export function Screen({ title, action, onBack, paned = false, ...body }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideBySide = useLayout('wide') && paned;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={onBack ? undefined : ['top']} style={styles.screen}>
        <Stack row style={[sideBySide ? spread : column, styles.header, onBack && styles.withBack]}>
          {onBack && (
            <IconButton icon={ChevronLeftIcon} color="text" label={t('common.back')} onPress={onBack} />
          )}
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Text>
          {action}
        </Stack>
        <SideBySide value={sideBySide}>
          <Body {...body} />
        </SideBySide>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 68,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    paddingStart: space.lg + space.xs,
    paddingEnd: space.sm,
  },
  withBack: { paddingStart: space.xs },
  title: { flex: 1 },
}));
