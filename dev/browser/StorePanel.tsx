import { useStore } from 'zustand';
import { Button } from '../../src/ui/Button';
import { Card, CardBlock } from '../../src/ui/Card';
import { Row } from '../../src/ui/Row';
import { Segmented } from '../../src/ui/Segmented';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { Text } from '../../src/ui/Text';
import type { StandInStore } from '../stand-ins/store';
import { eventsOf } from '../stand-ins/store-plays';

const OUTCOMES = [
  { value: 'purchased', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

/** Lets a person play the store's part. `onReturn` does what coming back to the app does. */
export function StorePanel({ store, onReturn }: { store: StandInStore; onReturn: () => void }) {
  const { account } = store;
  const { owned, reachable, outcome } = useStore(account);
  return (
    <Card>
      <Row title="Stand-in store" subtitle={`This account ${owned ? 'owns' : 'does not own'} Pro`} />
      <SwitchRow
        label="Reachable"
        value={reachable}
        onChange={(value) => account.setState({ reachable: value })}
      />
      <CardBlock>
        <Text variant="label">The next purchase is</Text>
        <Segmented
          label="The next purchase is"
          choices={OUTCOMES}
          value={outcome}
          onChange={(value) => account.setState({ outcome: value })}
        />
      </CardBlock>
      <CardBlock>
        {Object.entries(eventsOf(store)).map(([label, play]) => (
          <Button key={label} variant="soft" label={label} onPress={play} />
        ))}
      </CardBlock>
      <CardBlock>
        <Text variant="caption" color="muted">
          The app learns of a refund when it starts or comes back to the front.
        </Text>
        <Button variant="soft" label="Return to the app" onPress={onReturn} />
      </CardBlock>
    </Card>
  );
}
