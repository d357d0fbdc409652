// npm run test:corpus -- DIR [vitest arguments, such as a domain's name]
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [folder, ...rest] = process.argv.slice(2);
if (!folder || !existsSync(folder)) {
  console.error('Usage: npm run test:corpus -- DIR');
  process.exit(1);
}

const { status } = spawnSync('npx', ['vitest', 'run', '--config', 'test/corpus/vitest.config.mts', ...rest], {
  stdio: 'inherit',
  env: { ...process.env, CORPUS: resolve(folder) },
});
process.exit(status ?? 1);
