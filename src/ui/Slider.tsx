import Track from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Flow, useIsRightToLeft } from './Flow';
import { MinusIcon, PlusIcon } from './icons';
import { Stack } from './Stack';
import { space, TOUCH_TARGET, useColors } from './theme';

/** In a browser, `inverted` turns round only how a touch is read, and leaves the drawing to the layout. */
const TRACK_DIRECTION = Platform.OS === 'web' ? undefined : 'ltr';

interface Props {
  label: string;

  value: number;

  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A track between two buttons that move it by a step. Its label is spoken, not shown. */
export function Slider({ label, value, min, max, step = 1, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const rightToLeft = useIsRightToLeft();
  return (
    <Stack row style={styles.controls}>
      <IconButton
        icon={MinusIcon}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Flow direction={TRACK_DIRECTION} style={styles.track}>
        <Track
          // On a phone the library hands its props straight to a native view, which knows no `aria-label`.
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.accent}
          inverted={rightToLeft}
          style={styles.slider}
        />
      </Flow>
      <IconButton
        icon={PlusIcon}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -space.md, marginTop: -space.sm },
  track: { flex: 1, flexDirection: 'row' },
  slider: { flex: 1, height: TOUCH_TARGET },
});
