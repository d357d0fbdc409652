import { parseArgs } from 'node:util';
import { runFilesCommand } from './files-command';

const USAGE = 'Usage: npm run -s convert -- FILE... --to TARGET --out DIR [--options JSON] [--webkit]';

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      to: { type: 'string' },
      out: { type: 'string' },
      options: { type: 'string', default: '{}' },
      webkit: { type: 'boolean' },
    },
  });
  const { to, out } = values;
  if (positionals.length === 0 || !to || !out) throw new Error(USAGE);

  const reports = await runFilesCommand(positionals, { ...values, to, out });
  for (const report of reports) console.log(JSON.stringify(report));
  process.exitCode = reports.some(({ error }) => error !== null) ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
