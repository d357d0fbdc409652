import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { PreviewRequest } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
import { EmptyState } from '../../ui/EmptyState';
import { FileIcon } from '../../ui/icons';
import { Spinner } from '../../ui/Spinner';
import { usePreview } from '../files/use-preview';

/** One picture of a result, filling its `Stage`. */
export function StagedPicture({ input, request }: { input: Input; request: PreviewRequest }) {
  const { t } = useTranslation();
  const { data, isPending } = usePreview(input, request);
  const uri = data?.images?.[0];
  if (isPending) return <Spinner />;
  if (!uri) return <NoPreview />;
  return (
    <Image
      accessible
      aria-label={t('jobs.previewOf', { name: input.file.name })}
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function NoPreview() {
  const { t } = useTranslation();
  return <EmptyState icon={FileIcon} title={t('jobs.ready')} message={t('jobs.noPreview')} />;
}
