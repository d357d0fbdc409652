import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../shell/app-context';
import { Segmented } from '../../ui/Segmented';

export const useUnitsShown = (): boolean => useStore(useApp().units.state, ({ shown }) => shown);

export function ModeSwitch() {
  const { t } = useTranslation();
  const { units } = useApp();
  const choices = [
    { value: false, label: t('units.modes.files') },
    { value: true, label: t('units.modes.units') },
  ];
  return (
    <Segmented label={t('units.mode')} choices={choices} value={useUnitsShown()} onChange={units.show} />
  );
}
