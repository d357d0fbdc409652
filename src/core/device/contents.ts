import type { Bytes } from '../bytes';

export type HashAlgorithm = 'md5' | 'sha1' | 'sha256';

/** What the number and data tools need of a file's content. */
export interface Contents {
  /** A read past the end comes back short. */
  read(uri: string, offset: number, length: number): Promise<Bytes>;
  /** In lower-case hexadecimal, for a file of any size. */
  hash(uri: string, algorithm: HashAlgorithm): Promise<string>;
}
