import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../../core/outcome';
import { convertRoman } from '../../../core/tools/roman';
import { Badge } from '../../../ui/Badge';
import { Card, CardBlock } from '../../../ui/Card';
import { Examples } from '../../../ui/Examples';
import { Stack } from '../../../ui/Stack';
import type { ToolProps } from './tool';
import { ToolField } from './ToolField';
import { useRecord } from './use-record';
import { ValueRow } from './ValueRow';

const EXAMPLES = ['1994', 'MCMXCIV', 'xlii', '3999'];

export function RomanTool({ input, onChange }: ToolProps<'roman'>) {
  const { t } = useTranslation();
  const { value: roman, problem } = outcomeOf(input.text, convertRoman);
  const setText = (text: string) => onChange({ text });
  useRecord(input, roman?.result);

  return (
    <>
      <ToolField
        label={t('typedTools.roman.field')}
        placeholder="1994, MCMXCIV"
        text={input.text}
        problem={problem}
        onChange={setText}
      />
      {!input.text && <Examples examples={EXAMPLES} onPick={setText} />}
      {roman && (
        <Card>
          <ValueRow
            variant="figure"
            label={t(roman.isNumber ? 'typedTools.roman.numeral' : 'typedTools.roman.number')}
            value={roman.result}
          />
          <CardBlock>
            <Stack row wrap gap="sm">
              {roman.parts.map(({ numeral, value }) => (
                <Badge key={value} label={`${numeral} = ${value}`} />
              ))}
            </Stack>
          </CardBlock>
        </Card>
      )}
    </>
  );
}
