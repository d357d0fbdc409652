import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Row } from './Row';
import { Segmented } from './Segmented';
import { space } from './theme';

/** A row whose few choices are always in view. */
export function SegmentedRow<T>({ hint, ...choice }: ChoiceProps<T> & { hint?: string }) {
  return (
    <Row title={choice.label} subtitle={hint}>
      <View style={styles.choices}>
        <Segmented {...choice} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: space.sm } });
