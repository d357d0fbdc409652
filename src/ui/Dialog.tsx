import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { Stack } from './Stack';
import { radius, space, themedStyles } from './theme';
import { CentredTitles } from './Titles';
import { useModalKeys } from './use-modal-keys';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

export interface DialogContent {
  title: string;
  message?: string;
  /** A button that only closes the dialog always follows them. */
  actions?: DialogAction[];
  /** Names that button, in place of "Cancel" or "OK". */
  closeLabel?: string;
}

export function Dialog({
  title,
  message,
  actions = [],
  closeLabel,
  onClose,
}: DialogContent & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useModalKeys(onClose);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  function choose({ onPress }: DialogAction) {
    onClose();
    onPress();
  }

  return (
    <View
      ref={view}
      aria-modal
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <ScrollView alwaysBounceVertical={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <CentredTitles title={title} subtitle={message} />
        <Stack gap="sm">
          {actions.map((action) => (
            <Button key={action.label} {...action} onPress={() => choose(action)} />
          ))}
          <Button
            variant={actions.length ? 'plain' : 'soft'}
            label={closeLabel ?? t(actions.length ? 'common.cancel' : 'common.ok')}
            onPress={onClose}
          />
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: colors.scrim },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { gap: space.xl, padding: space.lg, paddingTop: space.xl },
}));
