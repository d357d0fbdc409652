import pLimit from 'p-limit';
import type { Files, TemporaryFile } from '../device/files';
import type { OutputMessage } from '../link/protocol';

/** The temporary files of one conversion, written in the order in which their chunks arrive. */
export function createIncomingOutputs(files: Files) {
  const open = new Map<number, TemporaryFile>();
  const created: string[] = [];
  const inOrder = pLimit(1);
  /** After one failed write, nothing that follows may pass for a whole file. */
  let failure: { error: unknown } | undefined;

  function step<T>(work: () => Promise<T>): Promise<T> {
    return inOrder(async () => {
      if (failure) throw failure.error;
      try {
        return await work();
      } catch (error) {
        failure = { error };
        throw error;
      }
    });
  }

  async function fileOf(output: number): Promise<TemporaryFile> {
    let file = open.get(output);
    if (!file) {
      file = await files.createTemporary();
      open.set(output, file);
      created.push(file.uri);
    }
    return file;
  }

  return {
    store: (piece: OutputMessage) =>
      step(async () => {
        const file = await fileOf(piece.output);
        await (piece.type === 'copy'
          ? file.copy(piece.position, piece)
          : file.write(piece.position, piece.chunk));
      }),

    finish: (output: number) =>
      step(async () => {
        const file = await fileOf(output);
        open.delete(output);
        await file.close();
        return { uri: file.uri, size: (await files.size(file.uri)) ?? 0 };
      }),

    discardAllBut: (kept: string[]) =>
      inOrder(async () => {
        await Promise.allSettled([...open.values()].map((file) => file.close()));
        const keep = new Set(kept);
        await Promise.all(created.filter((uri) => !keep.has(uri)).map((uri) => files.remove(uri)));
      }),
  };
}

export type IncomingOutputs = ReturnType<typeof createIncomingOutputs>;
