// react-native-compressor's native half cannot run here. Its stand-in settles only when a test tells it to.
import { setImmediate as settled } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { compressInTurn } from '../../src/phone/compress-in-turn';

function open() {
  const started = [];
  const cancelCompression = vi.fn();
  const remove = vi.fn();
  const compress = (uri, options, progress) =>
    new Promise((resolve, reject) => {
      options.getCancellationId(`id of ${uri}`);
      started.push({ uri, progress, resolve, reject });
    });
  const inTurn = compressInTurn({ compress, cancelCompression }, remove);

  function start(uri: string) {
    const control = new AbortController();
    const result = inTurn({ uri }, { longSide: 640, kbps: 500, mute: false }, { signal: control.signal });
    return { outcome: result.catch(({ message }) => message), cancel: () => control.abort() };
  }
  return { start, started, cancelCompression, remove };
}

test('the next video waits its turn, and gets it though a cancelled one never settles', async () => {
  const { start, started, cancelCompression } = open();
  const [first, second, third] = ['a', 'b', 'c'].map(start);
  await settled();
  expect(started).toHaveLength(1);

  second.cancel();
  first.cancel();
  await settled();
  expect(started.map(({ uri }) => uri)).toEqual(['a', 'c']);
  expect(cancelCompression.mock.calls).toEqual([['id of a']]);
  started[1].resolve('small');
  expect(await first.outcome).toMatch('cancelled');
  expect(await third.outcome).toBe('small');
});

test('a cancellation that was lost is repeated, and a result that still comes is removed', async () => {
  const { start, started, cancelCompression, remove } = open();
  const { cancel } = start('a');
  await settled();
  cancel();
  started[0].progress(0.01);
  expect(cancelCompression).toHaveBeenCalledTimes(2);
  started[0].resolve('late');
  await settled();
  expect(remove).toHaveBeenCalledWith('late');
});

test("cancelling an item that the engine has taken over does not stop another's compression", async () => {
  const { start, started, cancelCompression } = open();
  const { outcome, cancel } = start('a');
  await settled();
  started[0].reject(new Error('No encoder'));
  expect(await outcome).toBe('No encoder');
  cancel();
  expect(cancelCompression).not.toHaveBeenCalled();
});

test('an Android document is left to the engine', async () => {
  const { start, started } = open();
  expect(await start('content://media/1').outcome).toMatch('no document');
  expect(started).toEqual([]);
});
