import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { nanoid } from 'nanoid/non-secure';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../core/device/files';
import { config } from './config';
import { pathOf, uriOf } from './file-uri';

/** Where results lie, in sight of the system's file browser. */
interface AppFolder extends Pick<Files, 'publish'> {
  path: string;
  /** Removes what a `publish` that was killed left behind. */
  clearDrafts?(): Promise<void>;
  /** Opens the file browser on it. */
  reveal(): Promise<unknown>;
}

const { fs } = BlobUtil;
const DRAFT_PREFIX = '.draft-';
const FLAG_ACTIVITY_NEW_TASK = 0x1000_0000;

export const namesIn = async (path: string) => ((await fs.isDir(path)) ? fs.ls(path) : []);

function iosFolder(): AppFolder {
  const path = fs.dirs.DocumentDir;
  return {
    path,
    publish: (from, { uri }) => new File(from).move(new File(uri)),
    reveal: () => Linking.openURL(uriOf(path).replace('file:', 'shareddocuments:')),
  };
}

/**
 * Since Android 11 an app may keep its own files under Download, by path and with no permission. So a result exists
 * once, and deleting it in the file browser frees its space. expo-file-system refuses to create a file there.
 */
function androidFolder(): AppFolder {
  const path = `${fs.dirs.LegacyDownloadDir}/${config.name}`;
  const documentId = encodeURIComponent(`primary:Download/${config.name}`);

  async function clearDrafts() {
    const drafts = (await namesIn(path)).filter((name) => name.startsWith(DRAFT_PREFIX));
    await Promise.all(drafts.map((name) => fs.unlink(`${path}/${name}`)));
  }

  return {
    path,
    clearDrafts,
    // Shared storage is another file system, so the file is copied, and takes its name only when it is whole.
    async publish(from, { uri, name, mime }) {
      const draft = `${path}/${DRAFT_PREFIX}${nanoid()}`;
      try {
        if (!(await fs.isDir(path))) await fs.mkdir(path);
        await fs.cp(pathOf(from), draft);
        // Unlike blob-util's `mv`, this refuses to replace a file.
        new File(uriOf(draft)).rename(name);
      } catch (error) {
        await clearDrafts();
        throw error;
      }
      // The result is saved, whether or not these succeed. The scan lists it among recent files and downloads.
      await Promise.allSettled([fs.unlink(pathOf(from)), fs.scanFile([{ path: pathOf(uri), mime }])]);
    },
    reveal: () =>
      startActivityAsync('android.intent.action.VIEW', {
        data: `content://com.android.externalstorage.documents/document/${documentId}`,
        type: 'vnd.android.document/directory',
        // Otherwise the library waits for the file browser to close, and refuses to open it again until then.
        flags: FLAG_ACTIVITY_NEW_TASK,
      }),
  };
}

export const appFolder = Platform.OS === 'ios' ? iosFolder() : androidFolder();
