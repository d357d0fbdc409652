import { deferred } from '../../core/deferred';

interface Claim {
  amount: number;
  /** Lower goes first. */
  rank: number;
  grant: () => void;
}

/** A fixed amount of something, cores or bytes, lent in order of rank. */
export class Budget {
  private free: number;
  private waiting: Claim[] = [];

  constructor(readonly total: number) {
    this.free = total;
  }

  /** Resolves to the function that gives the amount back. */
  async take(amount: number, rank: number, signal: AbortSignal): Promise<() => void> {
    signal.throwIfAborted();
    const { promise, resolve, reject } = deferred();
    const claim = { amount, rank, grant: resolve };
    const withdraw = () => {
      this.waiting = this.waiting.filter((other) => other !== claim);
      reject(signal.reason);
      this.lend();
    };

    signal.addEventListener('abort', withdraw);
    this.waiting.splice(this.waiting.findLastIndex((other) => other.rank <= rank) + 1, 0, claim);
    this.lend();
    await promise.finally(() => signal.removeEventListener('abort', withdraw));
    return () => {
      this.free += amount;
      this.lend();
    };
  }

  // Strictly in order: letting small claims past would starve a large one.
  private lend() {
    for (let next = this.waiting[0]; next && next.amount <= this.free; next = this.waiting[0]) {
      this.waiting.shift();
      this.free -= next.amount;
      next.grant();
    }
  }
}
