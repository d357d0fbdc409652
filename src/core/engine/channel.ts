import { deferred } from '../deferred';
import type {
  Call,
  Calls,
  EngineLink,
  HostMessage,
  Method,
  OutputMessage,
  PageMessage,
} from '../link/protocol';
import { HEARTBEAT_MS } from '../link/protocol';
import { Failure } from '../problems';
import type { IncomingOutputs } from './incoming-outputs';

/** Counted in beats and not by the clock, so that time spent suspended is not taken for a hang. */
const SILENT_BEATS_BEFORE_RESTART = 15;

interface CallContext {
  signal?: AbortSignal;
  sourceUris?: string[];
  outputs?: IncomingOutputs;
  onProgress?: (fraction: number) => void;
}

interface OpenCall extends CallContext {
  message: HostMessage;
  resolve(result: Calls[Method]['result']): void;
  reject(error: unknown): void;
}

/** Turns the link's messages into calls, and replaces a page that has died or gone silent. */
export function openChannel(link: EngineLink) {
  const open = new Map<number, OpenCall>();
  let lastCall = 0;
  let ready = false;
  let silentBeats = 0;
  let watchdog: ReturnType<typeof setInterval> | undefined;

  function close(id: number): OpenCall | undefined {
    const call = open.get(id);
    open.delete(id);
    if (open.size === 0) clearInterval(watchdog);
    return call;
  }

  function abandon(id: number, error: unknown) {
    if (ready && open.has(id)) link.send({ type: 'cancel', call: id });
    close(id)?.reject(error);
  }

  function onLost() {
    ready = false;
    for (const id of [...open.keys()]) abandon(id, new Failure('engine-stopped'));
  }

  function countSilence() {
    silentBeats += 1;
    if (silentBeats < SILENT_BEATS_BEFORE_RESTART) return;
    onLost();
    link.restart();
  }

  async function store(piece: OutputMessage) {
    const { call, receipt } = piece;
    const { outputs, sourceUris } = open.get(call) ?? {};
    try {
      if (piece.type === 'copy' && !sourceUris?.includes(piece.uri)) throw new Failure('engine-stopped');
      await outputs?.store(piece);
      if (ready && receipt !== undefined) link.send({ type: 'written', receipt });
    } catch (error) {
      abandon(call, error);
    }
  }

  async function provide(name: string) {
    link.send({ type: 'shipped', name, url: await link.shippedUrl(name).catch(() => null) });
  }

  function onMessage(message: PageMessage) {
    silentBeats = 0;
    switch (message.type) {
      case 'ready':
        ready = true;
        return open.forEach((call) => link.send(call.message));
      case 'alive':
        return;
      case 'need':
        return void provide(message.name);
      case 'progress':
        return open.get(message.call)?.onProgress?.(message.fraction);
      case 'write':
      case 'copy':
        return void store(message);
      case 'result':
        return close(message.call)?.resolve(message.result);
      case 'failed':
        return close(message.call)?.reject(Failure.from(message.problem));
    }
  }

  function onUnreadable(uri: string, error: unknown) {
    for (const [id, call] of [...open]) if (call.sourceUris?.includes(uri)) abandon(id, error);
  }

  link.connect({ onMessage, onLost, onUnreadable });

  return async function call<M extends Method>(
    method: M,
    parameters: Calls[M]['parameters'],
    context: CallContext = {},
  ): Promise<Calls[M]['result']> {
    if (context.signal?.aborted) throw new Failure('interrupted');
    const id = ++lastCall;
    const message: HostMessage = { type: 'call', call: id, ...({ method, parameters } as Call) };
    const { promise, resolve, reject } = deferred<Calls[M]['result']>();
    const cancel = () => abandon(id, new Failure('interrupted'));

    if (open.size === 0) {
      silentBeats = 0;
      watchdog = setInterval(countSilence, HEARTBEAT_MS);
    }
    open.set(id, { ...context, message, resolve, reject });
    context.signal?.addEventListener('abort', cancel);
    if (ready) link.send(message);
    try {
      return await promise;
    } finally {
      context.signal?.removeEventListener('abort', cancel);
    }
  };
}
