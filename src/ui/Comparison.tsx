import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from './adjustable';
import { Icon } from './Icon';
import { ChevronsLeftRightIcon } from './icons';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

const MIDDLE = 0.5;
const STEP = 0.1;
/** A drag that starts sideways moves the divider, and any other scrolls the sheet. */
const SIDEWAYS_POINTS = 4;

interface Props {
  size: { width: number; height: number };
  /** Each fills `size`. */
  before: ReactNode;
  after: ReactNode;
  labels: Record<'before' | 'after' | 'divider', string>;
}

/** Two pictures under a divider that can be dragged. Each label is a button that shows the whole of its side. */
export function Comparison({ size, before, after, labels }: Props) {
  const styles = useStyles();
  const [share, setShare] = useState(MIDDLE);
  const moveTo = (next: number) => setShare(Math.min(1, Math.max(0, next)));
  const follow = ({ x }: { x: number }) => moveTo(x / size.width);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_POINTS, SIDEWAYS_POINTS])
    .onUpdate(follow)
    .onEnd(follow);
  // Transforms, unlike edges, stay as they are in a right-to-left layout.
  const shifted = (widths: number) => ({ transform: [{ translateX: widths * size.width }] });

  const sideButton = (label: string, whole: number) => (
    <View style={[styles.labelPlace, shifted(whole ? -0.25 : 0.25)]}>
      <Touchable onPress={() => moveTo(share === whole ? MIDDLE : whole)}>
        <Text variant="small" color={share === 1 - whole ? 'muted' : 'text'} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={[size, styles.stage]}>
        <View style={styles.layer}>{after}</View>
        <View style={[styles.layer, shifted(share - 1)]}>
          <View style={[styles.layer, shifted(1 - share)]}>{before}</View>
        </View>
        <View style={[styles.layer, shifted(share - MIDDLE)]}>
          <View style={styles.line} />
          <View
            {...adjustable((direction) => moveTo(share + direction * STEP))}
            aria-label={labels.divider}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * share)}

            style={styles.handle}
          >
            <Icon glyph={ChevronsLeftRightIcon} color="onAccent" />
          </View>
        </View>
        {sideButton(labels.before, 1)}
        {sideButton(labels.after, 0)}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: 'center', overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  line: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.accent },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  labelPlace: { position: 'absolute', top: 0 },
  label: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
