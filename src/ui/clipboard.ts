import { getStringAsync } from 'expo-clipboard';

/** A clipboard that the user keeps from the app is as good as empty. */
export const readClipboard = (): Promise<string> => getStringAsync().catch(() => '');
