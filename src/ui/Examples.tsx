import { useTranslation } from 'react-i18next';
import { Section } from './Card';
import { Chips } from './Chips';
import type { Choice } from './choice';

interface Props {
  examples: (string | Choice<string>)[];
  onPick: (text: string) => void;
}

/** Shows what a field reads. A tap fills it in. */
export function Examples({ examples, onPick }: Props) {
  const { t } = useTranslation();
  const choices = examples.map((one) => (typeof one === 'string' ? { value: one, label: one } : one));
  return (
    <Section label={t('paste.tryOne')}>
      <Chips label={t('paste.tryOne')} choices={choices} value="" onChange={onPick} />
    </Section>
  );
}
