import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { dateOf } from '../../core/currency/rate-table';
import { useApp } from '../../shell/app-context';
import { IconButton } from '../../ui/Button';
import { BanknoteIcon, CloudOffIcon, RefreshCwIcon } from '../../ui/icons';
import { InlineNotice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';

/** The date of the rates, or of these currencies' rates, and the button that updates them. */
export function RatesRow({ currencies = [] }: { currencies?: string[] }) {
  const { t } = useTranslation();
  const { rates, device } = useApp();
  const { toast } = useOverlays();
  const { table, fetchedAt } = useStore(rates.state);
  const status = useStore(rates.status);
  const online = useStore(device.online);
  // Local noon, since a bare date is midnight in Greenwich and so the day before in the Americas.
  const date = new Date(`${dateOf(table, currencies)}T12:00:00`);
  const note = fetchedAt === null ? 'units.rates.bundled' : 'units.rates.indicative';

  async function update() {
    if (await rates.update()) toast(t('units.rates.updated'));
  }

  return (
    <Row
      icon={online ? BanknoteIcon : CloudOffIcon}
      title={t(online ? 'units.rates.from' : 'units.rates.offline', { date })}
      subtitle={t(status === 'updating' ? 'units.rates.updating' : note)}
      actions={
        <IconButton
          icon={RefreshCwIcon}
          color="accent"
          label={t('units.rates.update')}
          disabled={status === 'updating'}
          onPress={() => void update()}
        />
      }
    >
      {status === 'failed' && <InlineNotice tone="warning" message={t('units.rates.failed')} />}
    </Row>
  );
}
