import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readClipboard } from '../../ui/clipboard';
import { ClipboardPasteIcon } from '../../ui/icons';
import { TileButton } from '../../ui/TileButton';
import { PasteSheet } from './PasteSheet';
import { useOpenText } from './use-open-text';

/** Opens what the clipboard holds. Where that is nothing the app knows, the user can type or correct it. */
export function PasteTile() {
  const { t } = useTranslation();
  const openText = useOpenText();
  const [unknown, setUnknown] = useState<string>();

  async function paste() {
    const text = await readClipboard();
    if (!openText(text)) setUnknown(text);
  }

  return (
    <>
      <TileButton icon={ClipboardPasteIcon} label={t('paste.tile')} onPress={() => void paste()} />
      {unknown !== undefined && (
        <PasteSheet pasted={unknown} onOpen={openText} onClose={() => setUnknown(undefined)} />
      )}
    </>
  );
}
