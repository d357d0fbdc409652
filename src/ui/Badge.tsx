import { View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export function Badge({ label }: { label: string }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="small" color="accent">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.softAccent,
  },
}));
