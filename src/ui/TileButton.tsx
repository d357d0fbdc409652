import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

/** An icon above its label, on a soft tile. Several share a row equally. */
export function TileButton({ icon, label, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={useStyles().tile}>
      <Icon glyph={icon} color="accent" size={26} />
      <Text variant="captionStrong" color="accent" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    minHeight: 92,
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.softAccent,
  },
}));
