import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { AdSlot } from '../../src/core/device/ads';
import { Badge } from '../../src/ui/Badge';
import { Button } from '../../src/ui/Button';
import { EmptyState } from '../../src/ui/EmptyState';
import { SparklesIcon } from '../../src/ui/icons';
import { Stack } from '../../src/ui/Stack';
import { Text } from '../../src/ui/Text';
import { space, useColors } from '../../src/ui/theme';
import { useModalKeys } from '../../src/ui/use-modal-keys';

const fullscreen = createStore(() => ({ open: false }));
const close = () => fullscreen.setState({ open: false });

/** An ad network with no network and no advertising identifier. `FullscreenHouseAd` must be drawn over the app. */
export const houseAds: AdSlot = {
  showBanner: () => Promise.resolve(<Banner />),
  showFullscreen: () => Promise.resolve(fullscreen.setState({ open: true })),
};

function Banner() {
  return (
    <Stack row gap="md" style={styles.banner}>
      <Badge label="Ad" />
      <Text variant="caption" color="muted">
        Pro has no ads and no limits. Pay once.
      </Text>
    </Stack>
  );
}

export function FullscreenHouseAd() {
  return useStore(fullscreen).open ? <Poster /> : null;
}

function Poster() {
  const { card } = useColors();
  const view = useModalKeys(close);
  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label="Full-screen ad"
      style={[StyleSheet.absoluteFill, { backgroundColor: card }]}
    >
      <EmptyState
        icon={SparklesIcon}
        title="Pro has no ads"
        message="This house ad stands in for an ad network’s."
      >
        <Button variant="soft" label="Close the ad" onPress={close} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50, justifyContent: 'center', paddingHorizontal: space.lg },
});
