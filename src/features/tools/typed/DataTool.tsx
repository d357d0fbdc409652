import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataFormat } from '../../../core/data/sniff';
import { DATA_FORMATS, dataTargets } from '../../../core/formats/data';
import { convertDataSource, orderFor } from '../../../core/tools/data';
import { useApp } from '../../../shell/app-context';
import { Card } from '../../../ui/Card';
import type { ChoiceProps } from '../../../ui/choice';
import { Examples } from '../../../ui/Examples';
import { useLayout } from '../../../ui/layout';
import { Segmented } from '../../../ui/Segmented';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { DataPanel } from '../../bench/options/data/DataPanel';
import { ResultCard } from './ResultCard';
import { SourceField } from './SourceField';
import type { ToolProps } from './tool';
import { useRecord } from './use-record';
import { useWork } from './use-work';

const SAMPLES: Record<DataFormat, string> = {
  csv: 'id,city,zip\n1,Boston,02108\n2,Dresden,01067',
  json: '[\n  {"id": 1, "city": "Oslo"},\n  {"id": 2, "city": "Lima"}\n]',
  yaml: 'city: Oslo\ncountry: no\nports: [80, 443]',
};
const FORMATS = DATA_FORMATS.map((value) => ({ value, label: dataTargets[value].label }));
const EXAMPLES = FORMATS.map(({ value, label }) => ({ value: SAMPLES[value], label }));

/** Lines up the two choices, whose labels differ in length. */
const LABEL_WIDTH = 40;

function FormatChoice(props: Omit<ChoiceProps<DataFormat>, 'choices'>) {
  const minWidth = LABEL_WIDTH * useLayout('textScale');
  return (
    <Stack row gap="sm">
      <Text variant="captionStrong" color="muted" style={{ minWidth, marginStart: space.xs }}>
        {props.label}
      </Text>
      <Stack fill>
        <Segmented {...props} choices={FORMATS} />
      </Stack>
    </Stack>
  );
}

export function DataTool({ input, onChange }: ToolProps<'data'>) {
  const { t } = useTranslation();
  const app = useApp();
  const source = input.file ?? input.text;
  const { value: order } = useWork(
    useCallback(() => orderFor(app.device, source, input), [app, source, input]),
  );
  const work = useWork(
    useCallback(
      async (signal) => (source ? convertDataSource(app, source, input, signal) : undefined),
      [app, source, input],
    ),
  );
  const label = work.value?.kind.label;
  useRecord(input, work.busy ? undefined : label);

  return (
    <>
      <SourceField
        label={t('typedTools.data.field')}
        placeholder={t('typedTools.data.placeholder')}
        input={input}
        problem={work.problem}
        // Once the text is cleared, the next is detected afresh.
        onChange={(given) => onChange(given.text ? given : { ...given, from: undefined })}
      />
      {!source && <Examples examples={EXAMPLES} onPick={(text) => onChange({ text })} />}
      {source !== '' && order && (
        <Stack gap="sm">
          <FormatChoice
            label={t('typedTools.data.from')}
            value={order.from}
            onChange={(from) => onChange({ from })}
          />
          <FormatChoice
            label={t('typedTools.data.to')}
            value={order.to}
            onChange={(to) => onChange({ to })}
          />
          {order.from === 'csv' && order.to !== 'csv' && (
            <Card>
              <DataPanel options={order} onChange={({ readNumbers }) => onChange({ readNumbers })} />
            </Card>
          )}
        </Stack>
      )}
      <ResultCard label={label ?? ''} source={source} work={work} />
    </>
  );
}
