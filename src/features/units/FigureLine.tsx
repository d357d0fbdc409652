import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon } from '../../ui/icons';
import { useLayout } from '../../ui/layout';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles, typography } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** A semibold tabular digit's width in system fonts, as a share of its size, with a little to spare. */
const DIGIT_WIDTH = 0.66;
const SMALLEST_FIGURE = 16;

interface Props {
  side: 'from' | 'to';
  unitName: string;
  onChoose: (side: 'from' | 'to') => void;
  /** How many characters the figure has. */
  length: number;
  /** Draws the figure, at the largest size that fits. */
  children: (style: TextStyle) => ReactNode;
}

/** A large figure and the button that chooses its unit. */
export function FigureLine({ length, children, ...unit }: Props) {
  const styles = useStyles();
  const textScale = useLayout('textScale');
  // With large text, the unit goes above the figure.
  const row = !useLayout('largeText');
  const [width, setWidth] = useState(Infinity);
  const fitting = width / (Math.max(length, 1) * DIGIT_WIDTH * textScale);
  const fontSize = Math.floor(Math.max(SMALLEST_FIGURE, Math.min(typography.figure.fontSize, fitting)));
  return (
    <Stack row={row} gap="sm" style={!row && styles.stacked}>
      <Stack fill={row} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {children({ ...typography.figure, fontSize, lineHeight: undefined, writingDirection: 'ltr' })}
      </Stack>
      <UnitButton {...unit} />
    </Stack>
  );
}

const UnitButton = memo(function UnitButton({
  side,
  unitName,
  onChoose,
}: Omit<Props, 'length' | 'children'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLayout('largeText');
  return (
    <Touchable
      aria-label={t('units.chosen', { side: t(`units.${side}`), unit: unitName })}
      onPress={() => onChoose(side)}
      style={[styles.unit, !largeText && styles.beside]}
    >
      <Text variant="label">{unitName}</Text>
      <Icon glyph={ChevronDownIcon} size={16} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  stacked: { flexDirection: 'column-reverse' },
  beside: { maxWidth: '52%' },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingStart: space.md,
    paddingEnd: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));
