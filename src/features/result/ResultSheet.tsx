import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../shell/routes';
import { Card } from '../../ui/Card';
import { Pager } from '../../ui/Pager';
import { Sheet } from '../../ui/Sheet';
import { shortName } from '../files/describe';
import { OutputActions } from './OutputActions';
import { OutputPreview } from './OutputPreview';

/** A finished item's outputs, one at a time. */
export function ResultSheet({ route, navigation }: RouteProps<'Result'>) {
  const { t } = useTranslation();
  const { outputs } = route.params.item;
  const [position, setPosition] = useState(1);
  const output = outputs[position - 1];
  if (!output) return null;

  return (
    <Sheet title={shortName(output.name)} onClose={navigation.goBack}>
      <OutputPreview key={output.uri} item={route.params.item} output={output} />
      <Pager
        position={position}
        total={outputs.length}
        labels={{
          previous: t('jobs.previous'),
          position: t('jobs.position', { position, total: outputs.length }),
          next: t('jobs.next'),
        }}
        onChange={setPosition}
      />
      <Card>
        <OutputActions outputs={[output]} />
      </Card>
    </Sheet>
  );
}
