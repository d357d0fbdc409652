import { useEffect, useEffectEvent } from 'react';
import { loadHandover } from '../../core/share/handover';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { useInFront } from '../../shell/use-in-front';
import { useOverlays } from '../../ui/Overlays';

/** On each return to the app, takes in what the share extension has converted, or has left for the Bench. */
export function useTakeInShares(): void {
  const { exchange, bench } = useApp();
  const { attempt } = useOverlays();
  const openTab = useOpenTab();
  const inFront = useInFront();

  const takeIn = useEffectEvent(() => {
    if (!exchange) return;
    attempt(exchange.sync);
    attempt(async () => {
      const handover = await exchange.takeHandover();
      if (!handover) return;
      openTab('Bench');
      await loadHandover(bench, handover);
    });
  });

  useEffect(() => {
    if (inFront) takeIn();
  }, [inFront]);
}
