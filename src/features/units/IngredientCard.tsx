import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { variantsOf } from '../../core/units/categories';
import { search } from '../../core/units/search';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon, WheatIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { PickerSheet } from './PickerSheet';
import type { UnitModeView } from './use-unit-mode';

export function IngredientCard({ view: { entry, dialect, enter } }: { view: UnitModeView }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const itemsFor = (query: string) =>
    search(variantsOf('cooking'), query, dialect).map((id) => ({
      id,
      name: dialect.nameOf(id),
      chosen: id === entry.variant,
      choose: () => enter({ ...entry, variant: id }),
    }));
  return (
    <Card>
      <Row
        icon={WheatIcon}
        title={entry.variant ? dialect.nameOf(entry.variant) : t('units.chooseIngredient')}
        subtitle={t('units.weightsVary')}
        trailing={<Icon glyph={ChevronDownIcon} />}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PickerSheet
          title={t('units.chooseIngredient')}
          sectionsFor={(query) => [{ label: t('units.ingredients'), items: itemsFor(query) }]}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
