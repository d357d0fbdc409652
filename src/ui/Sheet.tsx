import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Body, type BodyProps } from './Body';
import { IconButton } from './Button';
import { XIcon } from './icons';
import { column, useLayout } from './layout';
import { Overlays } from './Overlays';
import { SideBySide } from './Panes';
import { Stack } from './Stack';
import { radius, space, themedStyles } from './theme';
import { Titles } from './Titles';
import { useModalKeys } from './use-modal-keys';
import { useSheetMotion } from './use-sheet-motion';

interface Props extends BodyProps {
  title: string;
  subtitle?: string;
  /** Takes all the height there is, instead of what its content needs. */
  tall?: boolean;
  onClose: () => void;
}

/** The whole of a route that is presented as a sheet. On a tablet it floats in the middle. */
export function Sheet({ title, subtitle, tall, onClose, ...body }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useModalKeys(onClose);
  const insets = useSafeAreaInsets();
  const { panHandlers, motion } = useSheetMotion(onClose);
  const floats = useLayout('wide');
  const clear = {
    marginTop: insets.top + space.xl,
    ...(floats ? { marginBottom: Math.max(insets.bottom, space.xl) } : { paddingBottom: insets.bottom }),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, floats && styles.centred]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        ref={view}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, floats && styles.floating, tall && styles.tall, clear, motion]}
      >
        <View {...panHandlers} style={styles.header}>
          {!floats && <View style={styles.grabber} />}
          <Stack row style={styles.heading}>
            <Titles role="heading" variant="title" title={title} subtitle={subtitle} />
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Stack>
        </View>
        <SideBySide value={false}>
          <Body {...body} />
        </SideBySide>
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
  centred: { justifyContent: 'center' },
  floating: { borderRadius: radius.sheet, paddingVertical: space.xs, boxShadow: `0 0 0 1px ${colors.line}` },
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
