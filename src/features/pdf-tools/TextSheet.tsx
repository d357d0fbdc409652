import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { readClipboard } from '../../ui/clipboard';
import { ClipboardPasteIcon, FolderOpenIcon } from '../../ui/icons';
import { ModalSheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onContinue: () => void;
  onPickFile: () => void;
  onClose: () => void;
}

export function TextSheet({ text, onChange, onContinue, onPickFile, onClose }: Props) {
  const { t } = useTranslation();
  const paste = async () => onChange(text + (await readClipboard()));
  return (
    <ModalSheet
      title={t('pdf.tools.fromText')}
      onClose={onClose}
      footer={<Button label={t('pdf.continue')} disabled={!text.trim()} onPress={onContinue} />}
    >
      <TextField
        multiline
        autoCorrect
        autoCapitalize="sentences"
        label={t('pdf.text')}
        placeholder={t('pdf.textPlaceholder')}
        value={text}
        onChangeText={onChange}
      />
      <Stack row wrap gap="sm">
        <Button
          variant="plain"
          icon={ClipboardPasteIcon}
          label={t('paste.tile')}
          onPress={() => void paste()}
        />
        <Button variant="plain" icon={FolderOpenIcon} label={t('pdf.pickTextFile')} onPress={onPickFile} />
      </Stack>
    </ModalSheet>
  );
}
