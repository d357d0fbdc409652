import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { isSized } from '../../core/units/categories';
import { useApp } from '../../shell/app-context';
import { useLayout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pane, Panes } from '../../ui/Panes';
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
import { useValueField, type ValueField } from './use-value-field';

/** On a shorter screen, the keyboard leaves room for the value and its result but not for the choices above them. */
const ROOMY_HEIGHT = 900;

/** The Bench in unit mode. */
export function UnitScreen(header: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height / useLayout('textScale') >= ROOMY_HEIGHT;
  const category = useStore(useApp().units.state, ({ entry }) => entry.category);
  const field = useValueField();
  return (
    <Screen
      {...header}
      paned
      footer={field.editing && <ExtraKeys category={category} onKey={field.insert} onDone={field.finish} />}
    >
      <Panes>
        <Pane>
          {(!field.covered || roomy) && (
            <>
              <ModeSwitch />
              <CategoryBar category={category} />
              {isSized(category) && <WearerChoice />}
            </>
          )}
          <Converter field={field} />
          {isSized(category) && <SizeChoice />}
          {category === 'cooking' && <IngredientCard />}
        </Pane>
        <Pane>
          <OtherUnits />
          {category === 'currency' && (
            <Text variant="caption" color="muted" centered>
              {t('units.rates.credit')}
            </Text>
          )}
        </Pane>
      </Panes>
    </Screen>
  );
}

/** A component apart, so that a keystroke does not draw the whole screen again. */
function Converter({ field }: { field: ValueField }) {
  const { t } = useTranslation();
  const view = useUnitMode();
  return (
    <>
      <ConverterCard view={view} field={field} />
      {view.unsaved && <Notice tone="warning" message={t('units.unsaved')} />}
      {view.entry.category === 'currency' && <RatesCard from={view.entry.from} to={view.entry.to} />}
    </>
  );
}
