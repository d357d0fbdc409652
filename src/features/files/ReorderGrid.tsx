import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { Input } from '../../core/formats/types';
import { byNaturalOrder } from '../../core/natural-order';
import { Button, IconButton } from '../../ui/Button';
import { CardBlock } from '../../ui/Card';
import { LeftToRight } from '../../ui/Flow';
import { ChevronLeftIcon, ChevronRightIcon } from '../../ui/icons';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from './Thumbnail';

const WIDEST_TILE = 88;
const RING = 2;

interface Props {
  label: string;
  inputs: Input[];
  onChange: (inputs: Input[]) => void;
}

const keyOf = ({ file }: Input) => file.uri;

/** A block of a card in which files are put in order on their thumbnails, by dragging or with buttons. */
export function ReorderGrid({ label, inputs, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = inputs.find((input) => keyOf(input) === chosenKey) ?? inputs[0];
  if (!chosen) return null;

  const at = inputs.indexOf(chosen);
  const columns = Math.ceil(width / WIDEST_TILE);
  const sortByName = () => onChange([...inputs].sort((a, b) => byNaturalOrder(a.file.name, b.file.name)));
  const moveTo = (place: number) => {
    const others = inputs.filter((input) => input !== chosen);
    setChosenKey(keyOf(chosen));
    onChange([...others.slice(0, place), chosen, ...others.slice(place)]);
  };

  return (
    <CardBlock style={styles.block}>
      <Stack row wrap style={styles.bar}>
        <Text variant="label">{label}</Text>
        <Button variant="plain" label={t('reorder.sortByName')} onPress={sortByName} />
      </Stack>
      <Text variant="caption" color="muted">
        {t('reorder.hint')}
      </Text>
      <LeftToRight>
        <Stack row style={styles.bar}>
          <Stack fill>
            <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {chosen.file.name}
            </Text>
          </Stack>
          <IconButton
            icon={ChevronLeftIcon}
            color="accent"
            label={t('reorder.earlier')}
            disabled={at === 0}
            onPress={() => moveTo(at - 1)}
          />
          <IconButton
            icon={ChevronRightIcon}
            color="accent"
            label={t('reorder.later')}
            disabled={at === inputs.length - 1}
            onPress={() => moveTo(at + 1)}
          />
        </Stack>
      </LeftToRight>
      <View
        role="radiogroup"
        aria-label={label}
        style={styles.grid}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {columns > 0 && (
          <LeftToRight>
            <Sortable.Grid
              columns={columns}
              data={inputs}
              keyExtractor={keyOf}
              itemEntering={null}
              itemExiting={null}
              onDragEnd={({ data, key }) => {
                setChosenKey(key);
                onChange(data);
              }}
              renderItem={({ item, index }) => (
                <Tile
                  input={item}
                  place={index + 1}
                  total={inputs.length}
                  size={Math.floor(width / columns)}
                  chosen={item === chosen}
                  onPress={() => setChosenKey(keyOf(item))}
                />
              )}
            />
          </LeftToRight>
        )}
      </View>
    </CardBlock>
  );
}

interface TileProps {
  input: Input;
  place: number;
  total: number;
  size: number;
  chosen: boolean;
  onPress: () => void;
}

function Tile({ input, place, total, size, chosen, onPress }: TileProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={t('reorder.place', { name: input.file.name, place, total })}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Thumbnail input={input} size={size - 4 * RING} />
      <View style={styles.number}>
        <Text variant="small" color="onAccent" centered>
          {place.toLocaleString(i18n.language)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: 0, paddingVertical: space.xs },
  bar: { justifyContent: 'space-between', marginEnd: -space.sm },
  grid: { marginBottom: space.sm, marginHorizontal: -2 * RING },
  tile: { padding: RING, borderWidth: RING, borderColor: 'transparent', borderRadius: radius.lg },
  chosen: { borderColor: colors.accent },
  number: {
    position: 'absolute',
    bottom: space.xs + RING,
    start: space.xs + RING,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
