import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/Card';
import { Chips } from '../../../ui/Chips';
import type { Choice } from '../../../ui/choice';

interface Props {
  examples: (string | Choice<string>)[];
  onPick: (text: string) => void;
}

/** An empty tool shows what it reads. */
export function Examples({ examples, onPick }: Props) {
  const { t } = useTranslation();
  const choices = examples.map((one) => (typeof one === 'string' ? { value: one, label: one } : one));
  return (
    <Section label={t('paste.tryOne')}>
      <Chips label={t('paste.tryOne')} choices={choices} value="" onChange={onPick} />
    </Section>
  );
}
