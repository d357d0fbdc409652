import type { Files, LocalFile } from '../device/files';
import type { Input } from '../formats/types';
import type { EngineLink, KnownSource } from '../link/protocol';
import { openChannel } from './channel';
import type { Converted, Engine } from './contract';
import { assertPresent, rethrowWithCause, spareBytes } from './file-failure';
import { createIncomingOutputs } from './incoming-outputs';

/** The app's side of the engine, the same over either link. */
export function createEngine(link: EngineLink, files: Files): Engine {
  const call = openChannel(link);

  async function reading<T>(sources: LocalFile[], work: (sourceUris: string[]) => Promise<T>): Promise<T> {
    await assertPresent(files, sources);
    return work(sources.map(({ uri }) => uri)).catch((error: unknown) =>
      rethrowWithCause(error, files, sources),
    );
  }

  async function knownSource({ file, info: { domain, format } }: Input): Promise<KnownSource> {
    return { ...(await link.sourceOf(file)), domain, format };
  }

  return {
    inspect: (file, signal) =>
      reading([file], async (sourceUris) =>
        call('inspect', { source: await link.sourceOf(file) }, { signal, sourceUris }),
      ),

    preview: (input, request, signal) =>
      reading([input.file], async (sourceUris) =>
        call('preview', { source: await knownSource(input), request }, { signal, sourceUris }),
      ),

    async convert({ inputs, ...request }, control) {
      const incoming = createIncomingOutputs(files);
      const originals = inputs.map(({ file }) => file);
      let converted: Converted | undefined;
      try {
        converted = await reading(originals, async (sourceUris) => {
          const parameters = {
            ...request,
            freeBytes: await spareBytes(files),
            sources: await Promise.all(inputs.map(knownSource)),
          };
          const { outputs, warnings } = await call('convert', parameters, {
            ...control,
            outputs: incoming,
            sourceUris,
          });
          const finished = outputs.map(async ({ output, ...rest }) => ({
            ...rest,
            ...(await incoming.finish(output)),
          }));
          return { outputs: await Promise.all(finished), warnings };
        });
        return converted;
      } finally {
        await incoming.discardAllBut(converted?.outputs.map(({ uri }) => uri) ?? []);
      }
    },

    async probe(check) {
      await call('probe', check);
    },
  };
}
