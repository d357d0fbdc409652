import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CheckIcon } from '../../ui/icons';
import { ModalSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { ListLine } from './ListLine';

export interface PickerItem {
  id: string;
  name: string;
  detail?: string;
  chosen?: boolean;
  choose: () => void;
}

interface Props {
  title: string;
  hint?: string;
  /** Opens with the keyboard up, for a list that is too long to scroll through. */
  searchFirst?: boolean;
  /** The query is trimmed, and empty until something is typed. */
  sectionsFor: (query: string) => { label: string; items: PickerItem[] }[];
  onClose: () => void;
}

export function PickerSheet({ title, hint, searchFirst, sectionsFor, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const sections = useMemo(
    () => sectionsFor(query).filter(({ items }) => items.length > 0),
    [sectionsFor, query],
  );

  function choose(item: PickerItem | undefined) {
    if (!item) return;
    onClose();
    item.choose();
  }

  return (
    <ModalSheet tall scrolls={false} title={title} onClose={onClose}>
      <TextField
        autoFocus={searchFirst}
        label={t('units.picker.search')}
        placeholder={hint}
        enterKeyHint="search"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => choose(sectionsFor(typed.trim()).flatMap(({ items }) => items)[0])}
      />
      <ScrollView key={query} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {sections.map(({ label, items }) => (
          <Section key={label} label={label}>
            <Card>
              {items.map((item) => (
                <ListLine
                  key={item.id}
                  role="radio"
                  aria-checked={item.chosen ?? false}
                  onPress={() => choose(item)}
                >
                  <Text variant="label" color={item.chosen ? 'accent' : 'text'} style={styles.name}>
                    {item.name}
                  </Text>
                  {item.chosen && <Icon glyph={CheckIcon} color="accent" size={18} />}
                  <Text color="muted">{item.detail}</Text>
                </ListLine>
              ))}
            </Card>
          </Section>
        ))}
        {sections.length === 0 && (
          <Text color="muted" centered style={styles.nothing}>
            {t('units.picker.nothing', { query })}
          </Text>
        )}
      </ScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
  name: { flex: 1 },
  nothing: { padding: space.xl },
});
