import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { SqlConnection } from '../core/device/database';
import { uriOf } from './file-uri';

/** iOS's default is under Documents, which Files shows. The library parses the folder as a URL. */
export const iosDatabaseFolder = (): string =>
  uriOf(`${BlobUtil.fs.dirs.LibraryDir}/Application Support/Database`);

export const openPhoneDatabase = (): Promise<SqlConnection> =>
  openDatabaseAsync('converter.db', {}, Platform.OS === 'ios' ? iosDatabaseFolder() : undefined);
