import { type PropsWithChildren, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { LayoutContext, layoutOf } from './layout';
import { Stack } from './Stack';

/** Fills its parent, which can be narrower than the window, and tells `useLayout` how much room that is. */
export function Room({ children }: PropsWithChildren) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const { textScale, largeText, narrow, wide } = layoutOf(width, fontScale);
  const layout = useMemo(
    () => ({ textScale, largeText, narrow, wide }),
    [textScale, largeText, narrow, wide],
  );
  return (
    <Stack fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </Stack>
  );
}
