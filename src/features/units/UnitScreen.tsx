import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { isSized } from '../../core/units/categories';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CategoryBar } from './CategoryBar';
import { ConverterCard } from './ConverterCard';
import { ExtraKeys } from './ExtraKeys';
import { IngredientCard } from './IngredientCard';
import { ModeSwitch } from './ModeSwitch';
import { OtherUnits } from './OtherUnits';
import { RatesCard } from './RatesCard';
import { SizeChoice, WearerChoice } from './SizeChoices';
import { useUnitMode } from './use-unit-mode';
import { useValueField } from './use-value-field';

/** On a shorter screen, the keyboard leaves room for the value and its result but not for the choices above them. */
const ROOMY_HEIGHT = 800;

/** The Bench in unit mode. */
export function UnitScreen(header: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const view = useUnitMode();
  const { category, from, to, value } = view.entry;
  const field = useValueField(value, view.type);
  // The long list may follow a frame behind, so that it never holds up the result.
  const listed = useDeferredValue(view.drawn);

  return (
    <Screen
      {...header}
      footer={field.editing && <ExtraKeys category={category} onKey={field.insert} onDone={field.finish} />}
    >
      {(!field.editing || height / fontScale >= ROOMY_HEIGHT) && (
        <>
          <ModeSwitch />
          <CategoryBar category={category} />
          {isSized(category) && <WearerChoice view={view} />}
        </>
      )}
      <ConverterCard view={view} field={field} />
      {view.unsaved && <Notice tone="warning" message={t('units.unsaved')} />}
      {isSized(category) && <SizeChoice view={view} />}
      {category === 'cooking' && <IngredientCard view={view} />}
      {category === 'currency' && <RatesCard from={from} to={to} />}
      {listed?.entry.category === category && <OtherUnits conversion={listed} recent={view.recent} />}
      {category === 'currency' && (
        <Text variant="caption" color="muted" centered>
          {t('units.rates.credit')}
        </Text>
      )}
    </Screen>
  );
}
