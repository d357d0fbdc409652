import { textAsFile } from '../../core/pdf/text-file';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { useOverlays } from '../../ui/Overlays';

/** Puts text on the Bench, ready to become a PDF. */
export function useOpenProse(): (text: string) => void {
  const { bench, device } = useApp();
  const openTab = useOpenTab();
  const { attempt } = useOverlays();
  return (text) =>
    attempt(async () => {
      const file = await textAsFile(device.files, text);
      openTab('Bench');
      await bench.load([file]);
    });
}
