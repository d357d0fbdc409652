import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { findChromium, QUIET_FLAGS } from '../../scripts/chromium';
import { type Deferred, deferred } from '../../src/core/deferred';

interface Incoming {
  id?: number;
  result?: unknown;
  error?: { message: string };
  method?: string;
  params?: unknown;
  sessionId?: string;
}

/**
 * Headless Chromium on a bare DevTools pipe. Playwright would keep the body of every part file that the page reads,
 * which no phone does and which spoils every memory figure.
 */
export function launchChromium(profile: string, flags: string[]) {
  const sandbox = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const all = [
    '--headless',
    '--disable-gpu',
    '--remote-debugging-pipe',
    '--no-startup-window',
    `--user-data-dir=${profile}`,
  ];
  const browser = spawn(findChromium(), [...all, ...QUIET_FLAGS, ...sandbox, ...flags], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'],
  });
  const [, , , commands, replies] = browser.stdio as [null, null, null, Writable, Readable];
  const exited = once(browser, 'exit');
  const events = new EventEmitter();
  const awaited = new Map<number | undefined, Deferred<unknown>>();
  let lastId = 0;
  let partial = '';

  function receive({ id, result, error, method, params, sessionId }: Incoming) {
    if (method) events.emit(method, params, sessionId);
    else if (error) awaited.get(id)?.reject(new Error(error.message));
    else awaited.get(id)?.resolve(result);
    awaited.delete(id);
  }

  replies.setEncoding('utf8').on('data', (text: string) => {
    const [rest = '', ...following] = text.split('\0');
    partial += rest;
    for (const next of following) {
      receive(JSON.parse(partial) as Incoming);
      partial = next;
    }
  });
  // A pipe breaks when the browser has gone, which the link's watchdog reports.
  for (const pipe of [commands, replies]) pipe.on('error', () => undefined);

  function send<Result = unknown>(method: string, params: object = {}, sessionId?: string) {
    const reply = deferred<unknown>();
    awaited.set(++lastId, reply);
    commands.write(`${JSON.stringify({ id: lastId, method, params, sessionId })}\0`);
    return reply.promise as Promise<Result>;
  }

  return {
    pid: browser.pid,
    events,
    send,
    async close() {
      void send('Browser.close');
      await exited;
    },
  };
}
