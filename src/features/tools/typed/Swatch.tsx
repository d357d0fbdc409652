import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { radius, themedStyles, useColors } from '../../../ui/theme';

/** A colour over a chequerboard, which shows through as far as the colour is transparent. */
export function Swatch({ hex, label }: { hex: string; label: string }) {
  const styles = useStyles();
  const { outline } = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="chequers" width={24} height={24} patternUnits="userSpaceOnUse">
            <Path d="M0 0h12v24h12V12H0z" fill={outline} fillOpacity={0.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#chequers)" />
        <Rect width="100%" height="100%" fill={hex} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 98,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
