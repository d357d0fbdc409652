import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../../shell/app-context';
import { Card } from '../../ui/Card';
import { RatesRow } from './RatesRow';

/** Keeps the rates fresh while currency mode is in view: on opening it, reconnecting, or coming back to the app. */
export const RatesCard = memo(function RatesCard({ from, to }: { from: string; to: string }) {
  const { rates, device } = useApp();
  useFocusEffect(
    useCallback(() => {
      const refresh = () => void rates.updateIfStale();
      refresh();
      const stopWatching = device.online.subscribe(refresh);
      const resuming = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => {
        stopWatching();
        resuming.remove();
      };
    }, [rates, device]),
  );
  return (
    <Card>
      <RatesRow currencies={[from, to]} />
    </Card>
  );
});
