import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { CopyIcon } from './icons';
import { useOverlays } from './Overlays';

/** `label` names what is copied, such as "Result". */
export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const { attempt, toast } = useOverlays();
  const copy = async () => toast(t((await setStringAsync(text)) ? 'common.copied' : 'common.failed'));
  return (
    <IconButton
      icon={CopyIcon}
      color="accent"
      label={t('common.copy', { label })}
      disabled={!text}
      onPress={() => attempt(copy)}
    />
  );
}
