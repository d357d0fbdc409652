import { useTranslation } from 'react-i18next';
import type { OutputFile } from '../../core/device/files';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';

export const suitsPhotos = ({ mime }: OutputFile): boolean => /^(image|video)\//.test(mime);

/** Hands results to the system. They are the user's to move or delete, so each is looked for first. */
export function useSharing() {
  const { t } = useTranslation();
  const { device, ads } = useApp();
  const { files, sharing } = device;
  const { attempt, dialog, toast } = useOverlays();

  const withPresent = (send: (present: OutputFile[]) => Promise<void>) => (outputs: OutputFile[]) =>
    attempt(async () => {
      const sizes = await Promise.all(outputs.map(({ uri }) => files.size(uri)));
      const gone = outputs[sizes.indexOf(null)];
      if (!gone) return send(outputs);
      const present = outputs.filter((_, index) => sizes[index] !== null);
      const count = outputs.length - present.length;
      const proceed = { label: t('files.continueWithRest'), onPress: () => attempt(() => send(present)) };
      dialog({
        title: t('files.gone', { count }),
        message: t('files.goneAdvice', { count, name: gone.name }),
        actions: present.length > 0 ? [proceed] : [],
      });
    });

  return {
    share: withPresent((present) => sharing.share(present).finally(ads.hold())),
    openInFiles: sharing.openInFiles && withPresent(async ([first]) => first && sharing.openInFiles?.(first)),
    saveToPhotos: withPresent(async (present) => {
      if ((await sharing.saveToPhotos(present)) === 'saved') toast(t('files.savedToPhotos'));
      else dialog({ title: t('files.photosDenied'), message: t('files.photosDeniedAdvice') });
    }),
  };
}
