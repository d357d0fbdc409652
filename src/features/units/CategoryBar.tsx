import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES, type Category } from '../../core/units/categories';
import { useApp } from '../../shell/app-context';
import { Chips } from '../../ui/Chips';
import { Icon } from '../../ui/Icon';
import { LayoutGridIcon } from '../../ui/icons';
import { ModalSheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDialect } from './use-dialect';

/** A line of categories, and a button that lays all of them out. */
export function CategoryBar({ category }: { category: Category }) {
  const { t } = useTranslation();
  const { units } = useApp();
  const dialect = useDialect();
  const styles = useStyles();
  const [listing, setListing] = useState(false);
  const chips = {
    label: t('units.category'),
    choices: CATEGORIES.map((value) => ({ value, label: t(`units.categories.${value}`) })),
    value: category,
    onChange(chosen: Category) {
      setListing(false);
      units.load(units.entryFor(chosen, dialect));
    },
  };
  return (
    <Stack row gap="sm">
      <Touchable aria-label={t('units.allCategories')} onPress={() => setListing(true)} style={styles.all}>
        <Icon glyph={LayoutGridIcon} color="accent" />
      </Touchable>
      <View style={styles.line}>
        <Chips {...chips} layout="scroll" />
      </View>
      {listing && (
        <ModalSheet title={t('units.allCategories')} onClose={() => setListing(false)}>
          <Chips {...chips} />
        </ModalSheet>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  all: { alignItems: 'center', borderRadius: radius.md, backgroundColor: colors.softAccent },
  // The chips run to the screen's edge at one end, and pass out of sight at the button.
  line: { flex: 1, overflow: 'hidden', marginEnd: -space.lg, paddingEnd: space.lg },
}));
