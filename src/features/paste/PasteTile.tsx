import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileButton } from '../../ui/Button';
import { ClipboardPasteIcon } from '../../ui/icons';
import { PasteSheet } from './PasteSheet';
import { useOpenText } from './use-open-text';

/** Opens what the clipboard holds. Where that is nothing the app knows, the user can type or correct it. */
export function PasteTile() {
  const { t } = useTranslation();
  const openText = useOpenText();
  const [unknown, setUnknown] = useState<string>();

  async function paste() {
    // A clipboard that the user keeps from the app is as good as empty.
    const text = await getStringAsync().catch(() => '');
    if (!openText(text)) setUnknown(text);
  }

  return (
    <>
      <TileButton large icon={ClipboardPasteIcon} label={t('paste.tile')} onPress={() => void paste()} />
      {unknown !== undefined && (
        <PasteSheet pasted={unknown} onOpen={openText} onClose={() => setUnknown(undefined)} />
      )}
    </>
  );
}
