import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../../core/outcome';
import { convertColour } from '../../../core/tools/colour';
import { Card } from '../../../ui/Card';
import { Examples } from '../../../ui/Examples';
import { Swatch } from './Swatch';
import type { ToolProps } from './tool';
import { ToolField } from './ToolField';
import { useRecord } from './use-record';
import { ValueRow } from './ValueRow';
import { Warnings } from './Warnings';

const EXAMPLES = ['#ff8800', 'teal', 'hsl(210, 80%, 55%)', 'rgba(220, 20, 60, 0.5)'];

export function ColourTool({ input, onChange }: ToolProps<'colour'>) {
  const { t } = useTranslation();
  const { value: colour, problem } = outcomeOf(input.text, convertColour);
  const setText = (text: string) => onChange({ text });
  useRecord(input, colour?.codes[input.text.includes('#') ? 'RGB' : 'HEX']);

  return (
    <>
      <ToolField
        label={t('typedTools.colour.field')}
        placeholder="#ff8800"
        text={input.text}
        problem={problem}
        onChange={setText}
      />
      {!input.text && <Examples examples={EXAMPLES} onPick={setText} />}
      {colour && (
        <>
          <Warnings warnings={colour.warnings} />
          <Swatch hex={colour.codes.HEX} label={t('typedTools.colour.swatch', { name: colour.name })} />
          <Card>
            {Object.entries(colour.codes).map(([label, code]) => (
              <ValueRow key={label} label={label} value={code} />
            ))}
            <ValueRow
              label={t(colour.isNamed ? 'typedTools.colour.name' : 'typedTools.colour.nearestName')}
              value={colour.name}
            />
          </Card>
        </>
      )}
    </>
  );
}
