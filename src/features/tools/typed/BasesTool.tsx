import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../../core/outcome';
import {
  BASES,
  COMMON_BASES,
  grouped,
  PLACES_SHOWN,
  readInBase,
  writeInBase,
} from '../../../core/tools/bases';
import { Card } from '../../../ui/Card';
import { Examples } from '../../../ui/Examples';
import { InlineNotice } from '../../../ui/Notice';
import { SelectRow } from '../../../ui/SelectRow';
import { useDialect } from '../../units/use-dialect';
import type { ToolProps } from './tool';
import { ToolField } from './ToolField';
import { useRecord } from './use-record';
import { ValueRow } from './ValueRow';

export function BasesTool({ input, onChange }: ToolProps<'bases'>) {
  const { t } = useTranslation();
  const { notation } = useDialect();
  const { value: number, problem } = outcomeOf(input.text, (text) => readInBase(text, input.from, notation));
  const from = number?.base ?? input.from;
  const results = [...new Set([...COMMON_BASES, input.to])].flatMap((base) =>
    number && base !== from ? [{ base, digits: writeInBase(number.value, base, notation) }] : [],
  );
  const has = (sign: string) => results.some(({ digits }) => digits.includes(sign));
  useRecord(input, results[0]?.digits);

  function nameOf(base: number) {
    const common = COMMON_BASES.find((one) => one === base);
    return common ? t(`typedTools.bases.names.base${common}`) : t('typedTools.bases.other', { base });
  }
  const choices = [...new Set([...COMMON_BASES, ...BASES])].map((value) => ({ value, label: nameOf(value) }));
  const setText = (text: string) => onChange({ text });
  // A prefix would overrule the choice.
  const setFrom = (base: number) => onChange({ from: base, text: number?.unprefixed ?? input.text });

  return (
    <>
      <ToolField
        label={t('typedTools.bases.field')}
        placeholder="255, 0xFF, 0b1010"
        text={input.text}
        problem={problem}
        onChange={setText}
      />
      <Card>
        <SelectRow label={t('typedTools.bases.from')} choices={choices} value={from} onChange={setFrom} />
      </Card>
      {!input.text && (
        <Examples examples={['255', '0xFF', '0b1010_0110', `-0${notation.decimal}1`]} onPick={setText} />
      )}
      {number && (
        <Card>
          {results.map(({ base, digits }) => (
            <ValueRow key={base} label={nameOf(base)} value={digits} shown={grouped(digits, base)} />
          ))}
          <SelectRow
            label={t('typedTools.bases.to')}
            choices={choices.slice(COMMON_BASES.length)}
            value={input.to}
            onChange={(to) => onChange({ to })}
          />
        </Card>
      )}
      {has('(') && <InlineNotice message={t('typedTools.bases.repeats')} />}
      {has('…') && (
        <InlineNotice tone="warning" message={t('typedTools.bases.cut', { places: PLACES_SHOWN })} />
      )}
    </>
  );
}
