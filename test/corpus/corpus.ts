import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The files in one of the corpus's folders, such as "image". */
export function corpusFiles(kind: string) {
  const folder = join(process.env.CORPUS, kind);
  return (existsSync(folder) ? readdirSync(folder) : []).map((name) => ({ name, path: join(folder, name) }));
}

/** Runs an independent tool and gives what it printed. It does not block, so the engine link keeps moving. */
export async function judge(program: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(program, args, { maxBuffer: 1 << 30 })).stdout;
}
