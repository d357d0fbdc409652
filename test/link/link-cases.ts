import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import type { OpenView } from '../../dev/convert/phone';
import { filesUnder, scratchFolder, testPhone } from '../support/phone';
import { buildCopyEngine, copyable } from './copying';

/** The processes that this one started, at any depth, whose command line matches. */
function descendants(root: number, command: RegExp): number[] {
  const table = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' });
  const rows = [...table.matchAll(/^ *(\d+) +(\d+) (.*)$/gm)];
  const under = (parent: string) =>
    rows.filter((row) => row[2] === parent).flatMap((row) => [row, ...under(row[1])]);
  return under(String(root)).flatMap(([, pid, , args]) => (command.test(args) ? Number(pid) : []));
}

async function listen() {
  const heard = { url: '', connections: 0, requests: 0 };
  const server = createServer((_, response) => response.end('hello'));
  server.on('connection', () => (heard.connections += 1)).on('request', () => (heard.requests += 1));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  onTestFinished(() => void server.close());
  return Object.assign(heard, { url: `http://127.0.0.1:${server.address().port}/` });
}

/** What the phone link must do in any browser. `pageProcess` matches the process that runs the page. */
export function testPhoneLink(openView: OpenView, pageProcess: RegExp) {
  const bundleFolder = scratchFolder();
  const link = testPhone(async () => ({ openView, bundle: await buildCopyEngine(bundleFolder) }));
  const written = () => filesUnder(link.outputFolder);
  const untilWriting = () => expect.poll(written).toHaveLength(1);

  afterEach(async () => {
    const next = await link.convert(link.write('next.png', copyable(10)), 'png');
    expect(next.state).toBe('done');
    rmSync(next.outputs[0]);
    await expect.poll(written).toEqual([]);
    await expect.poll(() => filesUnder(join(link.phone.engineFolder, 'exchange'))).toEqual([]);
  });

  test.each(['stream', 'blocking', 'patching', 'echoing', 'referring', 'gathering'])(
    'a file crosses the link and back unchanged: %s',
    async (way) => {
      const bytes = copyable(13_000_003);
      const { outputs, error } = await link.convert(link.write(`${way}.png`, bytes), 'png');
      expect(error).toBeNull();
      expect(readFileSync(outputs[0]).equals(bytes)).toBe(true);
      rmSync(outputs[0]);
    },
  );

  test.each([
    ['failing.png', copyable(10), 'This PNG file is damaged and cannot be read.'],
    ['wrong.png', copyable(10), 'The result failed its check (width)'],
    ['huge.png', copyable(10), 'This needs about 1,000 GB of memory'],
    ['empty.png', '', 'This file is empty.'],
    [
      'unknown.png',
      Buffer.from([0, 1, 2, 3, 0, 250]),
      'This is not a kind of file that the app can convert.',
    ],
  ])('%s fails with its cause and leaves nothing', async (name, content, message) => {
    const { state, error } = await link.convert(link.write(name, content), 'png');
    expect(state).toBe('failed');
    expect(error).toContain(message);
  });

  test('a writer that never yields waits for a slow sink, and is always let go', async () => {
    const { error } = await link.convert(link.write('flooding.png', copyable(10)), 'png');
    expect(Number(/(\d+) MiB ahead/.exec(error)[1])).toBeLessThanOrEqual(8);
  });

  test('cancelling stops a worker that never yields', async () => {
    const report = link.convert(link.write('endless.png', copyable(10)), 'png');
    await untilWriting();
    const { runner } = link.phone;
    runner.cancel(runner.jobs.getState()[0].items.map(({ id }) => id));
    expect((await report).state).toBe('cancelled');
  });

  test('a worker that gives no sign of life for five minutes is given up, and a slow one is not', async () => {
    const convert = (name: string) => link.convert(link.write(name, copyable(10)), 'png');
    expect((await convert('hung.png')).error).toContain('The converter stopped');
    const { error, outputs } = await convert('slow.png');
    expect(error).toBeNull();
    rmSync(outputs[0]);
  });

  test('an input that vanishes while it is read is named', async () => {
    const path = link.write('endless.png', copyable(5_000_000));
    const report = link.convert(path, 'png');
    await untilWriting();
    rmSync(path);
    expect((await report).error).toBe('endless.png has been moved, changed or deleted. Pick it again.');
  });

  test('a page that dies fails its item and is replaced', async () => {
    const entries = () => link.phone.history.list({ filter: 'all', limit: 100 });
    const before = await entries();
    const report = link.convert(link.write('endless.png', copyable(10)), 'png');
    await untilWriting();
    for (const pid of descendants(process.pid, pageProcess)) process.kill(pid, 'SIGKILL');
    expect((await report).error).toContain('The converter stopped');
    expect(await entries()).toEqual(before);
  });

  test('neither the page nor a worker can reach a server', async () => {
    const servers = await Promise.all([listen(), listen()]);
    const urls = servers.map(({ url }) => url).join(' ');
    const { state, outputs } = await link.convert(link.write('requesting.png', copyable(urls)), 'png');
    rmSync(outputs[0]);
    // Chromium connects for a frame before the policy refuses it, so a frame has a server of its own.
    expect([state, servers[0].connections, servers[1].requests]).toEqual(['done', 0, 0]);
    for (const { url } of servers) expect(await (await fetch(url)).text()).toBe('hello');
  });
}
