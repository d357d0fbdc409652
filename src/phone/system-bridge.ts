import { requireNativeModule } from 'expo';
import type { Shortcut } from '../core/widget/home-content';

/** native/modules/system-bridge. Each platform has only its own half. */
interface IosBridge {
  closeShare(): void;
  /** Opens the system's share sheet from inside the share extension. */
  shareOnward(uris: string[]): void;
  reloadWidgets(): void;
  /** Makes the folder if it is missing. */
  keepOutOfBackup(folderUri: string): void;
  writeAtomically(uri: string, text: string): void;
}

interface AndroidBridge {
  closeShare(): void;
  isShareInFront(): boolean;
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
  webViewVersion(): string;
}

const NAME = 'SystemBridge';

export const iosBridge = requireNativeModule<IosBridge>(NAME);
export const androidBridge = requireNativeModule<AndroidBridge>(NAME);
