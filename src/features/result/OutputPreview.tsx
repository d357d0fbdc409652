import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutputFile } from '../../core/device/files';
import type { Input } from '../../core/formats/types';
import type { JobItem } from '../../core/jobs/job';
import { problemOf } from '../../core/problems';
import { CopyButton } from '../../ui/CopyButton';
import { EmptyState } from '../../ui/EmptyState';
import { FileIcon } from '../../ui/icons';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeFacts } from '../files/describe';
import { LARGE_PICTURE } from '../files/use-preview';
import { BeforeAndAfter } from './BeforeAndAfter';
import { PagesPreview } from './PagesPreview';
import { SoundPreview } from './SoundPreview';
import { Stage } from './Stage';
import { NoPreview, StagedPicture } from './StagedPicture';
import { TextPreview } from './TextPreview';
import { useGlimpse, useInspected } from './use-output';

/** Reads the output itself, so that what shows is what was written. */
export function OutputPreview({ item, output }: { item: JobItem; output: OutputFile }) {
  const { t } = useTranslation();
  const { data: input, error, isLoading } = useInspected(output);
  const glimpse = useGlimpse(output);

  function content() {
    if (isLoading || glimpse.isLoading)
      return (
        <Stage>
          <Spinner />
        </Stage>
      );
    if (glimpse.data?.text)
      return (
        <Stage>
          <TextPreview text={glimpse.data.text} isProse={output.mime === 'text/plain'} />
        </Stage>
      );
    if (input) return <MediaPreview item={item} input={input} />;
    if (problemOf(error).code !== 'source-missing') return <NoPreview />;
    const gone = { count: 1, name: output.name };
    return <EmptyState icon={FileIcon} title={t('files.gone', gone)} message={t('files.goneAdvice', gone)} />;
  }

  return (
    <Stack gap="sm">
      {content()}
      <Stack row style={styles.facts}>
        <Text variant="caption" color="muted" centered>
          {input ? describeFacts(t, [input]) : t('files.size', { bytes: output.size })}
        </Text>
        {glimpse.data?.text && glimpse.data.size !== null ? (
          <CopyButton label={output.name} text={glimpse.data.text} />
        ) : null}
      </Stack>
    </Stack>
  );
}

function MediaPreview({ item, input }: { item: JobItem; input: Input }) {
  switch (input.info.domain) {
    case 'pdf':
      return <PagesPreview input={input} />;
    case 'audio':
      return <SoundPreview input={input} />;
    case 'image':
    case 'video':
      return (
        <Stage>
          <BeforeAndAfter item={item}>
            <StagedPicture input={input} request={LARGE_PICTURE} />
          </BeforeAndAfter>
        </Stage>
      );
    default:
      return <NoPreview />;
  }
}

const styles = StyleSheet.create({ facts: { justifyContent: 'center' } });
