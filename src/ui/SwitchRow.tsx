import { View } from 'react-native';
import { Row } from './Row';
import { radius, themedStyles } from './theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its knob is only a picture: a second control inside would be announced twice. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.card },
}));
