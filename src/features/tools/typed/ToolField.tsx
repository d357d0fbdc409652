import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { startOf } from '../../../core/excerpt';
import type { Problem } from '../../../core/problems';
import { LONGEST_TYPED } from '../../../core/tools/source';
import { describeProblem } from '../../../locales/i18n';
import { IconButton } from '../../../ui/Button';
import { readClipboard } from '../../../ui/clipboard';
import { ClipboardPasteIcon, XIcon } from '../../../ui/icons';
import { useOverlays } from '../../../ui/Overlays';
import { TextField } from '../../../ui/TextField';
import { typography } from '../../../ui/theme';
import { useSettled } from '../../../ui/use-settled';

/** Half-typed text is usually wrong, so it is not called so until typing pauses. */
const PATIENCE_MS = 500;

interface Props {
  label: string;
  placeholder: string;
  text: string;
  problem?: Problem;
  multiline?: boolean;
  onChange: (text: string) => void;
}

/** A field for codes, with Paste while it is empty and Clear once it is not. */
export function ToolField({ text, problem, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const settled = useSettled(text, PATIENCE_MS);
  const { label, multiline } = field;

  async function paste() {
    const pasted = await readClipboard();
    if (pasted) onChange(pasted);
    else toast(t('paste.empty'));
  }

  const button = text ? (
    <IconButton icon={XIcon} label={t('typedTools.clear', { label })} onPress={() => onChange('')} />
  ) : (
    <IconButton
      icon={ClipboardPasteIcon}
      color="accent"
      label={t('typedTools.pasteInto', { label })}
      onPress={() => void paste()}
    />
  );
  return (
    <TextField
      {...field}
      value={startOf(text, LONGEST_TYPED)}
      error={problem && settled === text ? describeProblem(t, problem) : undefined}
      spellCheck={false}
      trailing={button}
      style={multiline ? styles.lines : styles.line}
      onChangeText={onChange}
    />
  );
}

const { fontFamily, writingDirection } = typography.code;

const styles = StyleSheet.create({
  line: { fontFamily, writingDirection },
  // It scrolls rather than grows, so that the result stays above the keyboard.
  lines: { ...typography.code, height: 128 },
});
