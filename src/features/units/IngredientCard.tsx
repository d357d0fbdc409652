import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { variantsOf } from '../../core/units/categories';
import { search } from '../../core/units/search';
import { useApp } from '../../shell/app-context';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon, WheatIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { PickerSheet } from './PickerSheet';
import { useDialect } from './use-dialect';

export function IngredientCard() {
  const { t } = useTranslation();
  const { units } = useApp();
  const dialect = useDialect();
  const variant = useStore(units.state, ({ entry }) => entry.variant);
  const [choosing, setChoosing] = useState(false);
  const itemsFor = (query: string) =>
    search(variantsOf('cooking'), query, dialect).map((id) => ({
      id,
      name: dialect.nameOf(id),
      chosen: id === variant,
      choose: () => units.change({ variant: id }, dialect),
    }));
  return (
    <Card>
      <Row
        icon={WheatIcon}
        title={variant ? dialect.nameOf(variant) : t('units.chooseIngredient')}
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
