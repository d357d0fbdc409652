import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Input } from '../../core/formats/types';
import { useColors } from '../../ui/theme';
import { usePreview } from '../files/use-preview';

const REQUEST = { kind: 'waveform', bars: 72 } as const;
const BAR = { pitch: 4, width: 2.4 };
const HEIGHT = { whole: 64, loudest: 48 };
const SILENCE = Array<number>(REQUEST.bars).fill(0);
/** A quiet recording is drawn larger, but mere hiss is not drawn as if it were loud. */
const LEAST_FULL_SCALE = 0.05;

/** Flat and grey until the engine has been through the recording. */
export const Waveform = memo(function Waveform({ input }: { input: Input }) {
  const colors = useColors();
  const peaks = usePreview(input, REQUEST).data?.peaks;
  const fullScale = Math.max(LEAST_FULL_SCALE, ...(peaks ?? []));
  const bars = (peaks ?? SILENCE).map((peak, i) => {
    const height = Math.max(1, Math.round((HEIGHT.loudest * peak) / fullScale));
    return `M${(i + 0.5) * BAR.pitch} ${(HEIGHT.whole - height) / 2}v${height}`;
  });
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${REQUEST.bars * BAR.pitch} ${HEIGHT.whole}`}
      preserveAspectRatio="none"
    >
      <Path
        testID="waveform"
        d={bars.join('')}
        stroke={peaks ? colors.accent : colors.outline}
        strokeWidth={BAR.width}
        strokeLinecap="round"
      />
    </Svg>
  );
});
