import { randomBytes } from 'node:crypto';
import { buildEngine } from '../../scripts/engine-bundle';

export const buildCopyEngine = (folder: string) => buildEngine('test/link/copy-engine.ts', folder);

/** Bytes that the catalogue takes for a PNG, so that they reach the copying domain. */
export const copyable = (content: number | string) =>
  Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    typeof content === 'number' ? randomBytes(content) : Buffer.from(content),
  ]);
