import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Framing } from '../../core/image/framing';
import { orientedSize, type Size } from '../../core/image/geometry';
import { useColors } from '../../ui/theme';

interface Props {
  label: string;
  /** A preview of the whole picture. */
  uri: string | undefined;
  picture: Size;
  framing: Framing;
  /** The room that the framed part fills, in points. */
  shown: Size;
  style?: ViewStyle;
}

/** A picture cropped and turned on the screen alone. It is placed from its middle, so right-to-left changes nothing. */
export function FramedPicture({ label, uri, picture, framing: { crop, turns }, shown, style }: Props) {
  const { line } = useColors();
  const scale = shown.width / orientedSize(crop, { mirrored: false, turns }).width;
  const placing = {
    width: picture.width * scale,
    height: picture.height * scale,
    transform: [
      { rotate: `${90 * turns}deg` },
      { translateX: ((picture.width - crop.width) / 2 - crop.x) * scale },
      { translateY: ((picture.height - crop.height) / 2 - crop.y) * scale },
    ],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, shown, { backgroundColor: line }, style]}
    >
      {uri ? <Image aria-hidden source={{ uri }} resizeMode="stretch" style={placing} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
