import { ScrollView, StyleSheet } from 'react-native';
import { startOf } from '../../core/excerpt';
import { LeftToRight } from '../../ui/Flow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const LONGEST_SHOWN = 5000;

/** The start of a text result. It fills its parent, and scrolls inside it. */
export function TextPreview({ text, isProse }: { text: string; isProse: boolean }) {
  return (
    <LeftToRight style={StyleSheet.absoluteFill}>
      <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.page}>
        <Text selectable variant={isProse ? 'body' : 'code'}>
          {startOf(text, LONGEST_SHOWN)}
        </Text>
      </ScrollView>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({ page: { padding: space.lg } });
