import * as v from 'valibot';
import { OptionsSchema } from '../../src/core/formats/options';
import { convertFiles } from './convert-files';
import { openPhone } from './phone';
import { openWebKitView } from './webkit-view';

interface Flags {
  to: string;
  out: string;
  options: string;
  webkit?: boolean;
}

export async function runFilesCommand(paths: string[], { to, out, options, webkit }: Flags) {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), OptionsSchema), options);
  if (!parsed.success) throw new Error(`--options is not valid:\n${v.summarize(parsed.issues)}`);

  const phone = await openPhone({ outputFolder: out, openView: webkit ? openWebKitView : undefined });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void phone.close().then(() => process.exit(1)));
  return convertFiles(phone, paths, to.toLowerCase(), parsed.output).finally(phone.close);
}
