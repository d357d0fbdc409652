import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChevronLeftIcon, ChevronRightIcon } from '../../ui/icons';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OutputActions } from './OutputActions';
import { OutputPreview } from './OutputPreview';

/** A finished item's outputs, one at a time. */
export function ResultSheet({ route, navigation }: RouteProps<'Result'>) {
  const { t } = useTranslation();
  const { outputs } = route.params.item;
  const [index, setIndex] = useState(0);
  const output = outputs[index];
  if (!output) return null;

  return (
    <Sheet title={output.name} onClose={navigation.goBack}>
      <OutputPreview item={route.params.item} output={output} />
      {outputs.length > 1 && (
        <Stack row>
          <IconButton
            icon={ChevronLeftIcon}
            color="accent"
            label={t('jobs.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Stack fill>
            <Text variant="label" centered>
              {t('jobs.position', { position: index + 1, total: outputs.length })}
            </Text>
          </Stack>
          <IconButton
            icon={ChevronRightIcon}
            color="accent"
            label={t('jobs.next')}
            disabled={index === outputs.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Stack>
      )}
      <Card>
        <OutputActions outputs={[output]} />
      </Card>
    </Sheet>
  );
}
