import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and centred on one line, instead of one below the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap, row, wrap, fill, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[gap && { gap: space[gap] }, row && styles.row, wrap && styles.wrap, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
