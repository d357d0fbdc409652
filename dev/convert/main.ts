import { parseArgs } from 'node:util';

const USAGE = `Usage: npm run -s convert -- FILE... --to TARGET --out DIR [--options JSON] [--webkit]
       npm run -s convert -- --text PHRASE [--text PHRASE...] [--locale LOCALE]`;

/** `parseArgs` takes the phrase of `--text '-40 C'` for an option, unless the two are joined. */
const withTextsJoined = (args: string[]) =>
  args.flatMap((arg, index) => {
    if (args[index - 1] === '--text') return `--text=${arg}`;
    return arg === '--text' ? [] : arg;
  });

/** Each command is loaded only when it is asked for, so that a phrase waits for no engine. */
async function run(): Promise<{ error: unknown }[]> {
  const { values, positionals } = parseArgs({
    args: withTextsJoined(process.argv.slice(2)),
    allowPositionals: true,
    options: {
      to: { type: 'string' },
      out: { type: 'string' },
      options: { type: 'string', default: '{}' },
      webkit: { type: 'boolean' },
      text: { type: 'string', multiple: true },
      locale: { type: 'string', default: 'en' },
    },
  });
  const { to, out, text, locale } = values;
  if (text && positionals.length === 0) return (await import('./text-command')).runTextCommand(text, locale);
  if (text || positionals.length === 0 || !to || !out) throw new Error(USAGE);
  return (await import('./files-command')).runFilesCommand(positionals, { ...values, to, out });
}

async function main() {
  const reports = await run();
  for (const report of reports) console.log(JSON.stringify(report));
  process.exitCode = reports.some(({ error }) => error !== null) ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
