import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** At the top, where neither the keyboard nor a screen's main button is. */
export function Toast({ message }: { message: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="status" style={[styles.toast, { top: top + space.lg }]}>
      <Text variant="label" color="background" centered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
