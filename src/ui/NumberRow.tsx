import { useTranslation } from 'react-i18next';
import { readPlainNumber } from '../core/numbers/plain-number';
import { FieldRow, type FieldRowProps, type Reading } from './FieldRow';

interface Props extends Omit<FieldRowProps<number>, 'read' | 'write' | 'inputMode'> {
  min?: number;
  max?: number;
  /** Takes fractions too. */
  decimal?: boolean;
}

export function NumberRow({ min = 0, max = Number.MAX_SAFE_INTEGER, decimal = false, ...row }: Props) {
  const { t, i18n } = useTranslation();

  function read(text: string): Reading<number> {
    const value = readPlainNumber(text, { decimal, language: i18n.language });
    if (typeof value === 'string') return { error: t(`common.number.${value}`) };
    if (value < min) return { error: t('common.number.atLeast', { min }) };
    if (value > max) return { error: t('common.number.atMost', { max }) };
    return { value };
  }

  return (
    <FieldRow
      {...row}
      inputMode={decimal ? 'decimal' : 'numeric'}
      read={read}
      write={(value) => value.toLocaleString(i18n.language, { useGrouping: false })}
    />
  );
}
