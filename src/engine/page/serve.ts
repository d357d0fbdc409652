import { deferred } from '../../core/deferred';
import { openingPart } from '../../core/link/opening';
import { type Call, HEARTBEAT_MS, type HostMessage, PHONE_PATHS } from '../../core/link/protocol';
import { Failure, problemOf } from '../../core/problems';
import { connectThread } from '../io/services';
import { carryFailures } from '../workers/failures';
import { connectHost } from './host';
import { answer, type Domains } from './methods';
import { sourceOpener } from './open-sources';
import { createOutgoing } from './outgoing';
import { createShippedFiles } from './shipped-files';
import { openSink, writeToSink } from './sinks';
import { createTask } from './task';

/** Five minutes in which no call reports, writes or finishes anything mean that a worker has hung. */
const IDLE_BEATS_BEFORE_GIVING_UP = (5 * 60_000) / HEARTBEAT_MS;
const PROGRESS_EVERY_MS = 100;

/** Answers the app's calls for as long as the page lives. */
export function servePage(domains: Domains): void {
  const calls = new Map<number, AbortController>();
  const callOfPart = new Map<string, number>();
  const host = connectHost({ receive, isBusy: () => calls.size > 0 });
  const shipped = createShippedFiles(host);
  const outgoing = createOutgoing(host);
  let idleBeats = 0;
  const onActivity = () => (idleBeats = 0);

  function releasePart(part: string) {
    if (callOfPart.delete(part)) host.post({ type: 'release', path: PHONE_PATHS.part(part) });
  }

  function progressOf(call: number) {
    let reported = { fraction: 0, at: -Infinity };
    return (fraction: number) => {
      onActivity();
      if (!(fraction > reported.fraction) || performance.now() - reported.at < PROGRESS_EVERY_MS) return;
      reported = { fraction, at: performance.now() };
      host.post({ type: 'progress', call, fraction: Math.min(fraction, 1) });
    };
  }

  async function run(call: number, request: Call) {
    const controller = new AbortController();
    const stopped = deferred<never>();
    controller.signal.addEventListener('abort', () => stopped.reject(controller.signal.reason));
    calls.set(call, controller);
    callOfPart.set(openingPart(call), call);

    const task = createTask({
      call,
      controller,
      onActivity,
      lane: request.method === 'convert' ? 'conversion' : 'screen',
    });
    const outputsWithin = (freeBytes: number) =>
      outgoing.forCall(call, freeBytes, (consumer) => openSink(consumer, controller, onActivity));
    const open = sourceOpener(call, request);
    try {
      const work = answer(request, { open, domains, task, outputsWithin, progress: progressOf(call) });
      host.post({ type: 'result', call, result: await Promise.race([stopped.promise, work]) });
    } catch (error) {
      host.post({ type: 'failed', call, problem: problemOf(error) });
    } finally {
      controller.abort();
      calls.delete(call);
      for (const [part, owner] of callOfPart) if (owner === call) releasePart(part);
    }
  }

  function receive(message: HostMessage) {
    switch (message.type) {
      case 'call':
        return void run(message.call, message);
      case 'cancel':
        return calls.get(message.call)?.abort();
      case 'written':
        return outgoing.acknowledge(message.receipt);
      case 'shipped':
        return shipped.provide(message.name, message.url);
    }
  }

  function beat() {
    idleBeats = calls.size > 0 ? idleBeats + 1 : 0;
    if (calls.size > 0) host.post({ type: 'alive' });
    if (idleBeats > IDLE_BEATS_BEFORE_GIVING_UP)
      calls.forEach((call) => call.abort(new Failure('engine-stopped')));
  }

  carryFailures();
  connectThread({
    loadFile: shipped.loadFile,
    loadWasm: shipped.loadWasm,
    write: writeToSink,
    releasePart,
    requestPart({ call, ...request }) {
      if (!calls.has(call)) return;
      callOfPart.set(request.part, call);
      host.post({ type: 'part', ...request });
    },
  });
  setInterval(beat, HEARTBEAT_MS);
  host.post({ type: 'ready' });
}
