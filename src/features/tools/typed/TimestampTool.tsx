import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../../core/outcome';
import { convertTimestamp, type TimeUnit } from '../../../core/tools/timestamp';
import { useApp } from '../../../shell/app-context';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chips } from '../../../ui/Chips';
import { Examples } from '../../../ui/Examples';
import { ClockIcon } from '../../../ui/icons';
import { Segmented } from '../../../ui/Segmented';
import { useDialect } from '../../units/use-dialect';
import type { ToolProps } from './tool';
import { ToolField } from './ToolField';
import { useRecord } from './use-record';
import { ValueRow } from './ValueRow';
import { Warnings } from './Warnings';

const EXAMPLES = ['1700000000', '1700000000123', '2024-05-02 14:30', '2024-05-02T14:30:00Z'];
const USUAL_UNITS: TimeUnit[] = ['seconds', 'milliseconds'];

function UnitChoice({ unit, onChange }: { unit: TimeUnit; onChange: (unit: TimeUnit) => void }) {
  const { t } = useTranslation();
  const choices = [...new Set([...USUAL_UNITS, unit])].map((value) => ({
    value,
    label: t(`typedTools.timestamp.units.${value}`),
  }));
  // Three of these words do not fit side by side on a small phone.
  const Control = USUAL_UNITS.includes(unit) ? Segmented : Chips;
  return (
    <Control label={t('typedTools.timestamp.unit')} choices={choices} value={unit} onChange={onChange} />
  );
}

export function TimestampTool({ input, onChange }: ToolProps<'timestamp'>) {
  const { t } = useTranslation();
  const { now } = useApp().device;
  const { notation } = useDialect();
  const { value: time, problem } = outcomeOf(input.text, (text) =>
    convertTimestamp(text, input.unit, notation),
  );
  const unit = input.unit ?? time?.unit;
  // A chosen unit is for one number. The next is detected afresh.
  const setText = (text: string) => onChange({ text, unit: undefined });
  useRecord(input, time?.unit ? time.iso : time?.seconds);

  const dates = time && (
    <Card key="dates">
      <ValueRow
        variant="body"
        label={t('typedTools.timestamp.local')}
        value={t('typedTools.timestamp.moment', { moment: time.moment })}
      />
      <ValueRow label={t('typedTools.timestamp.iso')} value={time.iso} />
      <ValueRow label={t('typedTools.timestamp.localIso')} value={time.localIso} />
    </Card>
  );
  const counts = time && (
    <Card key="counts">
      <ValueRow label={t('typedTools.timestamp.seconds')} value={time.seconds} />
      <ValueRow label={t('typedTools.timestamp.milliseconds')} value={time.milliseconds} />
    </Card>
  );

  return (
    <>
      <ToolField
        label={t('typedTools.timestamp.field')}
        placeholder="1700000000"
        text={input.text}
        problem={problem}
        onChange={setText}
      />
      {unit && <UnitChoice unit={unit} onChange={(chosen) => onChange({ unit: chosen })} />}
      {time && <Warnings warnings={time.warnings} />}
      {time?.unit ? [dates, counts] : [counts, dates]}
      <Button
        variant="soft"
        icon={ClockIcon}
        label={t('typedTools.timestamp.now')}
        onPress={() => setText(String(Math.floor(now().getTime() / 1000)))}
      />
      {!input.text && <Examples examples={EXAMPLES} onPick={setText} />}
    </>
  );
}
