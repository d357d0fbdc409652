import type { AccessibilityProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that make a view a slider, which a screen reader's swipes move a step up or down. */
export const adjustable = (onStep: (direction: 1 | -1) => void): AccessibilityProps => ({
  accessible: true,
  role: 'slider',
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});
