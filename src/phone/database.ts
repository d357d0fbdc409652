import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { SqlConnection } from '../core/device/database';
import { uriOf } from './file-uri';

export function openPhoneDatabase(): Promise<SqlConnection> {
  // iOS's default is under Documents, which Files shows. The library parses the folder as a URL.
  const folder =
    Platform.OS === 'ios' ? uriOf(`${BlobUtil.fs.dirs.LibraryDir}/Application Support/Database`) : undefined;
  return openDatabaseAsync('converter.db', {}, folder);
}
