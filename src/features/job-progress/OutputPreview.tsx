import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OutputFile } from '../../core/device/files';
import type { JobItem } from '../../core/jobs/job';
import { problemOf } from '../../core/problems';
import { EmptyState } from '../../ui/EmptyState';
import { LeftToRight } from '../../ui/Flow';
import { FileIcon } from '../../ui/icons';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { describeFacts } from '../files/describe';
import { LARGE_PICTURE, useInspected, usePreview } from '../files/use-preview';
import { BeforeAndAfter } from './BeforeAndAfter';

const SHARE_OF_SCREEN = 0.5;

/** Reads the output itself, so that what shows is what was written. */
export function OutputPreview({ item, output }: { item: JobItem; output: OutputFile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const inspected = useInspected(output);
  const preview = usePreview(inspected.data, LARGE_PICTURE);
  const uri = preview.data?.images?.[0];

  function content() {
    if (inspected.isLoading || preview.isLoading) return <Spinner />;
    if (preview.data?.text) {
      return (
        <LeftToRight style={styles.text}>
          <Text variant="code">{preview.data.text}</Text>
        </LeftToRight>
      );
    }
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
      <Text variant="caption" color="muted" centered>
        {inspected.data ? describeFacts(t, [inspected.data]) : t('files.size', { bytes: output.size })}
      </Text>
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
  text: { flexGrow: 1, padding: space.lg },
}));
