import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Body, type BodyProps } from './Body';
import { IconButton } from './Button';
import { XIcon } from './icons';
import { Overlays } from './Overlays';
import { Stack } from './Stack';
import { Text } from './Text';
import { column, radius, space, themedStyles } from './theme';
import { useModalKeys } from './use-modal-keys';
import { useSheetMotion } from './use-sheet-motion';

interface Props extends BodyProps {
  title: string;
  subtitle?: string;
  /** Takes all the height there is, instead of what its content needs. */
  tall?: boolean;
  onClose: () => void;
}

/** The whole of a route that is presented as a sheet. */
export function Sheet({ title, subtitle, tall, onClose, ...body }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useModalKeys(onClose);
  const insets = useSafeAreaInsets();
  const { panHandlers, motion } = useSheetMotion(onClose);
  const clear = { marginTop: insets.top + space.xl, paddingBottom: insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        ref={view}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, tall && styles.tall, clear, motion]}
      >
        <View {...panHandlers} style={styles.header}>
          <View style={styles.grabber} />
          <Stack row style={styles.heading}>
            <Stack fill>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Stack>
        </View>
        <Body {...body} />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet that belongs to one control, such as a picker, and needs no route. Render it while it is open. */
export function ModalSheet(props: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Overlays>
        <Sheet {...props} />
      </Overlays>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.line}`,
  },
  tall: { flex: 1 },
  header: { paddingTop: space.sm, paddingBottom: space.md, gap: space.sm, userSelect: 'none' },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  heading: { paddingStart: space.lg + space.xs, paddingEnd: space.sm },
}));
