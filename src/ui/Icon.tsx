import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRightToLeft } from './Flow';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { type Color, useColors } from './theme';

export type Glyph = LucideIcon;

/** These point along the line of text, so they turn round with it. */
const DIRECTIONAL = [ChevronLeftIcon, ChevronRightIcon];

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Shape,
  color = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}) {
  const colors = useColors();
  const mirrored = useIsRightToLeft() && DIRECTIONAL.includes(Shape);
  return (
    <View aria-hidden style={mirrored && styles.mirrored}>
      <Shape color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});

/** An icon on a soft square, as at the start of a row. */
export function IconTile({ glyph, size = 40 }: { glyph: Glyph; size?: number }) {
  const { softAccent } = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: softAccent },
      ]}
    >
      <Icon glyph={glyph} color="accent" size={Math.min(size / 2, 28)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
