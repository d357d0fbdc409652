import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from './Chips';
import type { ChoiceProps } from './choice';
import { FoldRow } from './FoldRow';
import { space } from './theme';

/** A row that names the current choice, and unfolds to offer the others. */
export function SelectRow<T>({ onChange, ...props }: ChoiceProps<T>) {
  const [open, setOpen] = useState(false);

  function choose(value: T) {
    setOpen(false);
    onChange(value);
  }

  return (
    <FoldRow
      title={props.label}
      subtitle={props.choices.find(({ value }) => value === props.value)?.label}
      open={open}
      onPress={() => setOpen(!open)}
    >
      {open && (
        <View style={styles.choices}>
          <Chips {...props} onChange={choose} />
        </View>
      )}
    </FoldRow>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: space.sm } });
