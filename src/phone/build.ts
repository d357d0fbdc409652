import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';
import { page } from '../../build/engine/assets';
import { androidBridge } from './system-bridge';

/** The page's name carries a hash of the whole engine. Android updates its WebView apart from the system. */
export const phoneBuild = (): string =>
  [
    nativeApplicationVersion,
    nativeBuildVersion,
    page,
    Platform.OS,
    Platform.Version,
    ...(Platform.OS === 'android' ? [androidBridge.webViewVersion()] : []),
  ].join(' ');
