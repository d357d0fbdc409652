import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

const LEAST_SAVING = 0.01;
/** More would round to "100% smaller". */
const MOST_SAVING = 0.99;

/** "2.6 MB → 487 KB · 81% smaller". */
export function SizeChange({ before, after }: { before: number; after: number }) {
  const { t } = useTranslation();
  const saving = Math.min(1 - after / before, MOST_SAVING);
  return (
    <Text variant="caption" color="muted">
      {t('files.sizeChange', { before, after })}
      {saving >= LEAST_SAVING && (
        <>
          {' · '}
          <Text variant="caption" color="accent">
            {t('files.smaller', { saving })}
          </Text>
        </>
      )}
    </Text>
  );
}
