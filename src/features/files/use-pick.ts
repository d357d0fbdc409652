import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../core/device/files';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';

type OnPicked = (files: LocalFile[]) => unknown;

/** The ways to pick, as buttons' labels and actions. `onPicked` hears nothing when the user backs out. */
export const usePick = (onPicked: OnPicked) => useWaysToPick()(onPicked);

/** The same for a caller that learns only later what the files are for. */
export function useWaysToPick() {
  const { t } = useTranslation();
  const { pickers } = useApp().device;
  const { attempt, dialog } = useOverlays();

  return (onPicked: OnPicked) => {
    const files = { label: t('bench.pickFile'), onPress: () => attempt(() => pick(pickers.pickFiles)) };
    const photos = { label: t('bench.photos'), onPress: () => attempt(() => pick(pickers.pickPhotos)) };

    async function pick(picker: () => Promise<LocalFile[] | 'denied'>): Promise<void> {
      const picked = await picker();
      if (picked === 'denied')
        dialog({ title: t('bench.photosDenied'), message: t('bench.photosDeniedAdvice'), actions: [files] });
      else if (picked.length > 0) await onPicked(picked);
    }

    return {
      files,
      photos,
      /** Asks which of the two. */
      either: (title: string) =>
        dialog({ title, actions: [files, photos].map((action) => ({ ...action, variant: 'soft' })) }),
    };
  };
}
