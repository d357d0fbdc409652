import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preset } from '../../core/bench/draft';
import { targetOf } from '../../core/formats/catalogue';
import { type EditTool, startOf } from '../../core/pdf/tools';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { Card, Section } from '../../ui/Card';
import type { Glyph } from '../../ui/Icon';
import {
  CombineIcon,
  FileImageIcon,
  ImagesIcon,
  RotateCwIcon,
  ScanTextIcon,
  ScissorsIcon,
  ShrinkIcon,
  TypeIcon,
} from '../../ui/icons';
import { LinkRow } from '../../ui/LinkRow';
import { ProLock } from '../../ui/ProLock';
import { usePick } from '../files/use-pick';
import { useExplainRefusal } from '../paywall/use-explain-refusal';
import { useIsPro } from '../paywall/use-standing';
import { TextSheet } from './TextSheet';
import { useOpenProse } from './use-open-prose';

/** A way onto the Bench with its settings already made. */
interface Tool {
  name: EditTool | 'fromImages' | 'toImages' | 'fromText' | 'toText';
  icon: Glyph;
  preset: Preset;
}

const editing = (name: EditTool, icon: Glyph): Tool => ({
  name,
  icon,
  preset: { domain: 'pdf', target: 'pdf', options: startOf(name) },
});

const TOOLS: Tool[] = [
  { name: 'fromImages', icon: FileImageIcon, preset: { domain: 'image', target: 'pdf', options: {} } },
  { name: 'toImages', icon: ImagesIcon, preset: { domain: 'pdf', target: 'jpeg', options: {} } },
  editing('merge', CombineIcon),
  editing('split', ScissorsIcon),
  editing('rotate', RotateCwIcon),
  editing('compress', ShrinkIcon),
  { name: 'fromText', icon: TypeIcon, preset: { domain: 'text', target: 'pdf', options: {} } },
  { name: 'toText', icon: ScanTextIcon, preset: { domain: 'pdf', target: 'txt', options: {} } },
];

export function PdfTools() {
  const { t } = useTranslation();
  return (
    <Section label={t('pdf.section')}>
      <Card>
        {TOOLS.map((tool) => (
          <ToolRow key={tool.name} {...tool} />
        ))}
      </Card>
    </Section>
  );
}

function ToolRow({ name, icon, preset }: Tool) {
  const { t } = useTranslation();
  const { bench } = useApp();
  const openTab = useOpenTab();
  const openProse = useOpenProse();
  const explainRefusal = useExplainRefusal();
  const locked = !useIsPro() && targetOf(preset.domain, preset.target).pro;
  // The text outlives its sheet, so that closing the sheet loses nothing.
  const [text, setText] = useState('');
  const [typing, setTyping] = useState(false);
  const pick = usePick((files) => {
    setTyping(false);
    openTab('Bench');
    return bench.load(files, preset);
  });

  function open() {
    if (locked) explainRefusal({ reason: 'pro-only' });
    else if (name === 'fromText') setTyping(true);
    else if (name === 'fromImages') pick.either(t('pdf.tools.fromImages'));
    else pick.files.onPress();
  }

  function finishTyping() {
    setTyping(false);
    openProse(text);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        title={t(`pdf.tools.${name}`)}
        subtitle={t(`pdf.toolHints.${name}`)}
        trailing={locked ? <ProLock /> : undefined}
        onPress={open}
      />
      {typing && (
        <TextSheet
          text={text}
          onChange={setText}
          onContinue={finishTyping}
          onPickFile={pick.files.onPress}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
