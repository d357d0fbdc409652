import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { startOf } from '../../../core/excerpt';
import { stemOf } from '../../../core/formats/file-name';
import { LARGEST_COPY, type LongResult, saveResult } from '../../../core/tools/result';
import { isTyped, type Source } from '../../../core/tools/source';
import { useApp } from '../../../shell/app-context';
import { IconButton } from '../../../ui/Button';
import { Card, CardBlock } from '../../../ui/Card';
import { CopyButton } from '../../../ui/CopyButton';
import { LeftToRight } from '../../../ui/Flow';
import { CircleCheckIcon, DownloadIcon } from '../../../ui/icons';
import { InlineNotice } from '../../../ui/Notice';
import { useOverlays } from '../../../ui/Overlays';
import { Row } from '../../../ui/Row';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { OutputActions } from '../../result/OutputActions';
import type { WorkState } from './use-work';
import { Warnings } from './Warnings';

const LONGEST_SHOWN = 2000;

interface Props {
  label: string;
  source: Source;
  work: WorkState<LongResult>;
}

/** A result of any length: its start, with buttons to copy or save all of it. */
export function ResultCard({ label, source, work: { value: result, busy } }: Props) {
  const { t } = useTranslation();
  const { device, withFreeNames } = useApp();
  const { attempt } = useOverlays();
  const stem = typeof source === 'string' ? t('typedTools.fileName') : stemOf(source.name);
  const saving = useMutation({
    mutationFn: (whole: LongResult) => saveResult(device.files, withFreeNames, whole, stem),
    gcTime: 0,
  });

  // Typed text is done within a frame or two, so its last result stays up rather than flicker.
  if (busy && !isTyped(source)) return <Spinner />;
  if (!result) return null;
  const { text, size, picture } = result;
  const saved = saving.variables === result && saving.data;
  const save = () => attempt(() => saving.mutateAsync(result));

  return (
    <>
      <Warnings warnings={result.warnings} />
      <Card>
        <Row
          title={label}
          subtitle={
            size === null ? t('typedTools.over', { bytes: LARGEST_COPY }) : t('files.size', { bytes: size })
          }
          trailing={saving.isPending && <Spinner />}
          actions={
            <>
              <IconButton
                icon={DownloadIcon}
                color="accent"
                label={t('typedTools.save')}
                disabled={saving.isPending}
                onPress={save}
              />
              {text !== null && size !== null && <CopyButton label={label} text={text} />}
            </>
          }
        >
          {!picture && (text === null || size === null) && (
            <InlineNotice message={t(text === null ? 'typedTools.notText' : 'typedTools.tooLongToCopy')} />
          )}
        </Row>
        {saved && (
          <Row
            icon={CircleCheckIcon}
            title={saved.name}
            subtitle={t('typedTools.saved', { bytes: saved.size })}
          />
        )}
        {saved && <OutputActions outputs={[saved]} />}
        {picture && (
          <CardBlock>
            <Image
              accessible
              aria-label={t('typedTools.result')}
              source={{ uri: picture }}
              resizeMode="contain"
              style={styles.picture}
            />
          </CardBlock>
        )}
        {text !== null && (
          <CardBlock role="group" aria-label={t('typedTools.result')}>
            <LeftToRight>
              <Text variant="code" selectable={text.length <= LONGEST_SHOWN}>
                {startOf(text, LONGEST_SHOWN).trimEnd()}
              </Text>
            </LeftToRight>
          </CardBlock>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', height: 200 } });
