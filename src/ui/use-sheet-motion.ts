import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, PanResponder, Platform } from 'react-native';

const RISE_FROM = 160;
const RISE_MS = 200;
const DRAG_SLOP = 6;
const CLOSING_DISTANCE = 96;
/** In points a millisecond. */
const CLOSING_SPEED = 0.8;
/** A sheet that is still there by then has asked a question instead of closing. */
const CLOSED_BY_MS = 600;

function settle(offset: Animated.Value, delay = 0) {
  Animated.timing(offset, {
    toValue: 0,
    delay,
    duration: RISE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** A sheet rises into place, follows a drag on its header, and closes when it is pulled far or fast. */
export function useSheetMotion(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(RISE_FROM));
  useEffect(() => {
    settle(offset);
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && offset.setValue(0));
  }, [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_SLOP,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) => {
          const closing = dy > CLOSING_DISTANCE || vy > CLOSING_SPEED;
          if (closing) onClose();
          settle(offset, closing ? CLOSED_BY_MS : 0);
        },
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onClose],
  );

  return { panHandlers, motion: { transform: [{ translateY: offset }] } };
}
