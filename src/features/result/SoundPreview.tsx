import { StyleSheet, View } from 'react-native';
import type { Input } from '../../core/formats/types';
import { formatDuration } from '../../locales/formats';
import { Card, CardBlock } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PlayButton } from '../sound/PlayButton';
import { usePlayback } from '../sound/use-playback';
import { Waveform } from '../sound/Waveform';

/** A recording's waveform, and the button that plays it. */
export function SoundPreview({ input }: { input: Input }) {
  const range = { start: 0, end: input.info.durationSec ?? 0 };
  const playback = usePlayback(input, range);
  return (
    <Card>
      <CardBlock style={styles.line}>
        <PlayButton playback={playback} range={range} />
        <View aria-hidden style={styles.waveform}>
          <Waveform input={input} />
        </View>
        <Text variant="caption" color="muted">
          {formatDuration(playback.position ?? 0)}
        </Text>
      </CardBlock>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginStart: -space.sm },
  waveform: { flex: 1, height: 64 },
});
