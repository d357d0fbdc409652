import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Category } from '../../core/units/categories';
import { joinFacts } from '../../locales/formats';
import { Icon } from '../../ui/Icon';
import { CheckIcon } from '../../ui/icons';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** What each key types. */
const KEYS = {
  minus: '-',
  fraction: '/',
  space: ' ',
  feet: '′',
  inches: '″',
  degrees: '°',
  minutes: '′',
  seconds: '″',
  colon: ':',
  quarter: '¼',
  third: '⅓',
  half: '½',
  twoThirds: '⅔',
  threeQuarters: '¾',
  plus: '+',
  times: '×',
  exponent: 'e',
};

type Key = keyof typeof KEYS;

/** What a key shows, where what it types would be hard to see. */
const FACES: Partial<Record<Key, string>> = { minus: '−', space: '␣', feet: 'ft', inches: 'in' };

const SIGNS: Key[] = ['minus', 'fraction'];

/** A small phone shows five keys before the rest must be scrolled to. */
const FIRST_KEYS: Partial<Record<Category, Key[]>> = {
  length: [...SIGNS, 'feet', 'inches'],
  angle: [...SIGNS, 'degrees', 'minutes', 'seconds'],
  time: [...SIGNS, 'colon'],
  speed: [...SIGNS, 'colon'],
  cooking: ['quarter', 'third', 'half', 'twoThirds', 'threeQuarters', 'fraction', 'minus'],
};

interface Props {
  category: Category;
  onKey: (text: string) => void;
  onDone: () => void;
}

/** Sits on the number pad, which on iOS has nothing but digits and a decimal mark. */
export function ExtraKeys({ category, onKey, onDone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keys: Key[] = [...(FIRST_KEYS[category] ?? SIGNS), 'space', 'plus', 'times', 'exponent'];
  return (
    <Stack row gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.keys}
      >
        {keys.map((key) => (
          <Touchable
            key={key}
            aria-label={joinFacts([FACES[key], t(`units.keys.${key}`)])}
            onPress={() => onKey(KEYS[key])}
            style={styles.key}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {FACES[key] ?? KEYS[key]}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <Touchable aria-label={t('common.done')} onPress={onDone} style={styles.done}>
        <Icon glyph={CheckIcon} color="onAccent" />
      </Touchable>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  keys: { flexGrow: 1, gap: space.xs },
  key: { flexGrow: 1, alignItems: 'center', borderRadius: radius.md, backgroundColor: colors.line },
  done: { alignItems: 'center', borderRadius: radius.md, backgroundColor: colors.accent },
}));
