import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type Base64Order, convertBase64 } from '../../../core/tools/base64';
import { useApp } from '../../../shell/app-context';
import { Segmented } from '../../../ui/Segmented';
import { ResultCard } from './ResultCard';
import { SourceField } from './SourceField';
import type { ToolProps } from './tool';
import { useRecord } from './use-record';
import { useWork } from './use-work';

const DIRECTIONS: Base64Order['direction'][] = ['encode', 'decode'];
const STYLES: Base64Order['style'][] = ['standard', 'urlSafe', 'dataUrl'];

export function Base64Tool({ input, onChange }: ToolProps<'base64'>) {
  const { t } = useTranslation();
  const { device } = useApp();
  const { direction, style } = input;
  const source = input.file ?? input.text;
  const work = useWork(
    useCallback(
      async (signal) => (source ? convertBase64(device, source, { direction, style }, signal) : undefined),
      [device, source, direction, style],
    ),
  );
  const label = work.value?.kind.label ?? t(`typedTools.base64.${direction}.result`);
  useRecord(input, work.value && !work.busy ? (work.value.text ?? label) : undefined);

  return (
    <>
      <Segmented
        label={t('typedTools.base64.direction')}
        choices={DIRECTIONS.map((value) => ({ value, label: t(`typedTools.base64.${value}.name`) }))}
        value={direction}
        onChange={(chosen) => onChange({ direction: chosen })}
      />
      <SourceField
        label={t(`typedTools.base64.${direction}.field`)}
        placeholder={t(`typedTools.base64.${direction}.placeholder`)}
        input={input}
        problem={work.problem}
        onChange={onChange}
      />
      {direction === 'encode' && (
        <Segmented
          label={t('typedTools.base64.style')}
          choices={STYLES.map((value) => ({ value, label: t(`typedTools.base64.styles.${value}`) }))}
          value={style}
          onChange={(chosen) => onChange({ style: chosen })}
        />
      )}
      <ResultCard label={label} source={source} work={work} />
    </>
  );
}
