import { expose, wrap } from 'comlink';
import { connectThread, type PageServices } from '../io/services';
import { carryFailures } from './failures';

/** The last line of every `*.worker.ts`: offers its functions to the page. */
export function serveWorker(api: object): void {
  carryFailures();
  connectThread(wrap<PageServices>(self));
  // Emscripten reports a failed start, such as no memory, only this way. As an error it reaches the pool.
  self.addEventListener('unhandledrejection', ({ reason }) => reportError(reason));
  expose(api);
}
