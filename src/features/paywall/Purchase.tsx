import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../shell/app-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Buy and Restore, with what the store last answered. */
export function Purchase() {
  const { t } = useTranslation();
  const { entitlement, device } = useApp();
  const pending = useStore(entitlement.state, ({ status }) => status === 'pending');
  const price = useQuery({ queryKey: ['price'], queryFn: () => device.store.price() });
  const request = useMutation({ mutationFn: async (action: 'buy' | 'restore') => entitlement[action]() });

  const underWay = request.isPending ? request.variables : undefined;
  const unreachable = request.isError || (request.isIdle && price.isError);
  return (
    <>
      {unreachable && <Notice tone="danger" message={t('paywall.storeUnavailable')} />}
      {pending && <Notice message={t('paywall.pending')} />}
      {request.data === false && <Notice tone="warning" message={t('paywall.nothingToRestore')} />}
      <Button
        label={price.data ? t('paywall.buyFor', { price: price.data }) : t('paywall.buy')}
        busy={underWay === 'buy'}
        disabled={underWay === 'restore'}
        onPress={() => request.mutate('buy')}
      />
      <Button
        variant="plain"
        label={t('paywall.restore')}
        busy={underWay === 'restore'}
        disabled={underWay === 'buy'}
        onPress={() => request.mutate('restore')}
      />
    </>
  );
}
