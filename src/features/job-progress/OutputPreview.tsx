import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OutputFile } from '../../core/device/files';
import type { JobItem } from '../../core/jobs/job';
import { problemOf } from '../../core/problems';
import { CopyButton } from '../../ui/CopyButton';
import { EmptyState } from '../../ui/EmptyState';
import { FileIcon } from '../../ui/icons';
import { Pager } from '../../ui/Pager';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import { describeFacts } from '../files/describe';
import { LARGE_PICTURE, useGlimpse, useInspected, usePreview } from '../files/use-preview';
import { BeforeAndAfter } from './BeforeAndAfter';
import { TextPreview } from './TextPreview';

const SHARE_OF_SCREEN = 0.5;

/** Reads the output itself, so that what shows is what was written. */
export function OutputPreview({ item, output }: { item: JobItem; output: OutputFile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const inspected = useInspected(output);
  const [page, setPage] = useState(1);
  const { pages = 1 } = inspected.data?.info.domain === 'pdf' ? inspected.data.info : {};
  const preview = usePreview(
    inspected.data,
    page > 1 ? { ...LARGE_PICTURE, kind: 'pages', pages: [page] } : LARGE_PICTURE,
  );
  const glimpse = useGlimpse(output);
  const uri = preview.data?.images?.[0];

  function content() {
    if (inspected.isLoading || preview.isLoading || glimpse.isLoading) return <Spinner />;
    if (glimpse.data?.text)
      return <TextPreview text={glimpse.data.text} isProse={output.mime === 'text/plain'} />;
    if (uri) {
      return (
        <BeforeAndAfter item={item}>
          <Image
            accessible
            aria-label={t('jobs.previewOf', { name: output.name })}
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </BeforeAndAfter>
      );
    }
    if (inspected.error && problemOf(inspected.error).code === 'source-missing') {
      return (
        <EmptyState
          icon={FileIcon}
          title={t('files.gone', { count: 1 })}
          message={t('files.goneAdvice', { count: 1, name: output.name })}
        />
      );
    }
    return <EmptyState icon={FileIcon} title={t('jobs.ready')} message={t('jobs.noPreview')} />;
  }

  return (
    <Stack gap="sm">
      <View style={[styles.stage, { minHeight: height * SHARE_OF_SCREEN }]}>{content()}</View>
      <Stack row style={styles.facts}>
        <Text variant="caption" color="muted" centered>
          {inspected.data ? describeFacts(t, [inspected.data]) : t('files.size', { bytes: output.size })}
        </Text>
        {glimpse.data?.text && glimpse.data.size !== null ? (
          <CopyButton label={output.name} text={glimpse.data.text} />
        ) : null}
      </Stack>
      <Pager
        position={page}
        total={pages}
        labels={{
          previous: t('jobs.previousPage'),
          position: t('pdf.page', { page }),
          next: t('jobs.nextPage'),
        }}
        onChange={setPage}
      />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
  facts: { justifyContent: 'center' },
}));
