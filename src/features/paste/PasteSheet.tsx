import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readPhrase } from '../../core/units/reading/phrase';
import { describeProblem } from '../../locales/i18n';
import { Button } from '../../ui/Button';
import { Examples } from '../../ui/Examples';
import { ModalSheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useDialect } from '../units/use-dialect';

/** Longer text is no phrase with a slip in it, so it is not offered for correction. */
const LONGEST_TO_CORRECT = 200;

const EXAMPLES = ['distance', 'height', 'oven', 'money'] as const;

interface Props {
  pasted: string;
  onOpen: (text: string) => boolean;
  onClose: () => void;
}

export function PasteSheet({ pasted, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(pasted.length > LONGEST_TO_CORRECT ? '' : pasted.trim());
  const [refused, setRefused] = useState(pasted.trim() !== '');
  const dialect = useDialect();
  const problem = refused ? readPhrase(text, dialect).problem : undefined;
  const examples = EXAMPLES.map((name) => t(`paste.examples.${name}`));

  function open(typed: string) {
    if (onOpen(typed)) onClose();
    else setRefused(true);
  }

  function edit(typed: string) {
    setText(typed);
    setRefused(false);
  }

  return (
    <ModalSheet
      title={t('paste.title')}
      subtitle={pasted.trim() ? undefined : t('paste.empty')}
      onClose={onClose}
      footer={<Button label={t('paste.open')} disabled={!text.trim()} onPress={() => open(text)} />}
    >
      <TextField
        autoFocus
        label={t('paste.field')}
        value={text}
        error={problem && describeProblem(t, problem)}
        enterKeyHint="go"
        onChangeText={edit}
        onSubmitEditing={() => open(text)}
      />
      <Examples examples={examples} onPick={open} />
    </ModalSheet>
  );
}
