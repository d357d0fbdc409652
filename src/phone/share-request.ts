import type { ShareOptions } from 'react-native-share';
import type { OutputFile } from '../core/device/files';

/** The narrowest media type that covers them all. Android offers the apps that take it. */
function commonType(files: OutputFile[]): string {
  const common = (part: number) => {
    const [only, ...others] = new Set(files.map(({ mime }) => mime.split('/')[part]));
    return only && others.length === 0 ? only : '*';
  };
  return common(0) === '*' ? '*/*' : `${common(0)}/${common(1)}`;
}

export function shareRequest(files: OutputFile[]): ShareOptions {
  const urls = files.map(({ uri }) => uri);
  // On Android a list, even of one, leaves out the apps that take only single files.
  return {
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: commonType(files),
    failOnCancel: false,
  };
}
