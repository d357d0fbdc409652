import { expose, type Remote, wrap } from 'comlink';
import { deferred } from '../../core/deferred';
import { page } from '../io/services';
import { scriptUrl } from '../io/shipped';

/** A worker's script, and the type of what it serves. */
export interface WorkerKind<Api> {
  script: string;
  api?: Api;
}

/** `workerOf<Api>(script)`, where `script` is imported with `?worker`. */
export const workerOf = <Api>(script: string): WorkerKind<Api> => ({ script });

const IDLE_MS = 20_000;

interface Member {
  script: string;
  worker: Worker;
  remote: unknown;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Starts workers on first use, lends them again while they are warm, and ends them when they stay idle. */
export class Pool {
  private readonly scripts = new Map<string, string>();
  /** Longest idle first. */
  private idle: Member[] = [];

  constructor(private readonly mostIdle: number) {}

  /** Aborting ends the worker, which is the only way to stop WebAssembly. */
  async lend<Api, T>(
    { script }: WorkerKind<Api>,
    work: (worker: Remote<Api>) => Promise<T>,
    signal: AbortSignal,
    once = false,
  ): Promise<T> {
    const member = this.wake(script) ?? (await this.start(script));
    const stopped = deferred<never>();
    const abort = () => stopped.reject(signal.reason);
    member.worker.onerror = ({ message }) => stopped.reject(new Error(message));
    signal.addEventListener('abort', abort);

    let reusable = false;
    try {
      signal.throwIfAborted();
      const result = await Promise.race([work(member.remote as Remote<Api>), stopped.promise]);
      reusable = !once;
      return result;
    } finally {
      signal.removeEventListener('abort', abort);
      if (reusable) this.rest(member);
      else this.end(member);
    }
  }

  private async start(script: string): Promise<Member> {
    const url = this.scripts.get(script) ?? (await scriptUrl(script));
    this.scripts.set(script, url);
    const worker = new Worker(url);
    expose(page, worker);
    return { script, worker, remote: wrap(worker) };
  }

  private wake(script: string): Member | undefined {
    const member = this.idle.findLast((candidate) => candidate.script === script);
    if (member) this.unlist(member);
    return member;
  }

  private rest(member: Member) {
    member.worker.onerror = () => this.end(member);
    member.idleTimer = setTimeout(() => this.end(member), IDLE_MS);
    this.idle.push(member);
    for (const extra of this.idle.slice(0, -this.mostIdle)) this.end(extra);
  }

  private end(member: Member) {
    this.unlist(member);
    member.worker.terminate();
  }

  private unlist(member: Member) {
    clearTimeout(member.idleTimer);
    this.idle = this.idle.filter((other) => other !== member);
  }
}
