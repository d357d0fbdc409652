import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, themedStyles } from '../../ui/theme';

const SHARE_OF_SCREEN = 0.55;

/** The ground on which a result is shown. */
export function Stage({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  return <View style={[useStyles().stage, { minHeight: height * SHARE_OF_SCREEN }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
}));
