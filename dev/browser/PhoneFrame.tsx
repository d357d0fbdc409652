import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../src/ui/theme';

const WIDTH = { phone: 430, controls: 320 };

/** Keeps the app at a phone's width in a wide window, with the stand-ins' controls beside it where they fit. */
export function PhoneFrame({ children, beside }: { children: ReactNode; beside: ReactNode }) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.desk}>
      <View style={styles.phone}>{children}</View>
      {width >= WIDTH.phone + WIDTH.controls && (
        <ScrollView style={styles.beside} contentContainerStyle={styles.controls}>
          {beside}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#8A938F' },
  phone: { flex: 1, maxWidth: WIDTH.phone, overflow: 'hidden' },
  beside: { flexGrow: 0, width: WIDTH.controls },
  controls: { gap: space.lg, padding: space.lg },
});
