import { useTranslation } from 'react-i18next';
import type { JobItem } from '../../core/jobs/job';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { suitsPhotos, useSharing } from '../files/use-sharing';
import { useRetry } from './use-retry';

/** What would otherwise take a tap on each item of a batch that has ended. */
export function BatchActions({ items }: { items: JobItem[] }) {
  const { t } = useTranslation();
  const { share, saveToPhotos } = useSharing();
  const retry = useRetry();
  const stopped = items.filter(({ state }) => state !== 'done');
  const outputs = items.flatMap((item) => item.outputs);
  return (
    <>
      {stopped.length > 1 && (
        <Button variant="soft" label={t('jobs.retryAll')} onPress={() => retry(stopped)} />
      )}
      {outputs.length > 1 && (
        <Stack row gap="sm">
          <Stack fill>
            <Button variant="soft" label={t('jobs.shareAll')} onPress={() => share(outputs)} />
          </Stack>
          {outputs.every(suitsPhotos) && (
            <Stack fill>
              <Button variant="soft" label={t('jobs.saveAll')} onPress={() => saveToPhotos(outputs)} />
            </Stack>
          )}
        </Stack>
      )}
    </>
  );
}
