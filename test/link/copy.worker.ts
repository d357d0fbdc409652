import { Echoes } from '../../src/engine/io/echoes';
import { Reader } from '../../src/engine/io/reader';
import { writeAll, Writer } from '../../src/engine/io/writer';
import { serveWorker } from '../../src/engine/workers/serve';
import { Failure } from '../../src/core/problems';
import { requestFromWorker } from './requests';

serveWorker({
  async stream(source, sink) {
    const writer = new Writer(sink);
    for await (const chunk of new Reader(source).chunks()) await writer.write(chunk);
    await writer.flush();
  },
  /** As FFmpeg and 7-Zip do: small reads and writes, never yielding. */
  async blocking(source, sink) {
    const reader = new Reader(source);
    const writer = new Writer(sink);
    for (let at = 0; at < source.size; at += 30_001) writer.writeSync(reader.readSync(at, 30_001));
    await writer.flush();
  },
  /** The second half first, which leaves a gap, then pieces that overwrite and cross the end. */
  async patching(source, sink) {
    const reader = new Reader(source);
    const writer = new Writer(sink);
    const quarter = Math.floor(source.size / 4);
    for (const [from, to] of [
      [2 * quarter, 3 * quarter],
      [0, quarter],
      [quarter, source.size],
    ]) {
      writer.position = from;
      writer.writeSync(reader.readSync(from, to - from));
    }
    await writer.flush();
  },
  async echoing(source, sink) {
    const echoes = new Echoes();
    const writer = new Writer(sink, echoes);
    for await (const chunk of new Reader({ ...source, echoes }).chunks()) await writer.write(chunk);
    await writer.flush();
  },
  async referring({ uri, size }, sink) {
    const writer = new Writer(sink);
    await writer.copy({ uri, ranges: [{ offset: 0, length: size }] });
    await writer.flush();
  },
  gathering(source, sink) {
    const ranges = [];
    for (let offset = 0; offset < source.size; offset += 1001)
      ranges.push({ offset, length: Math.min(1001, source.size - offset) });
    const from = { head: new Uint8Array(), base: source.from, ranges };
    return writeAll(sink, new Reader({ name: source.name, size: source.size, from }).chunks());
  },
  flood: (sink, length) => new Writer(sink).writeSync(new Uint8Array(length)),
  async endless(source, sink) {
    const writer = new Writer(sink);
    await writer.write(new Uint8Array(1000));
    await writer.flush();
    for (;;) new Reader(source).readSync(0, 1);
  },
  hang() {
    for (;;);
  },
  failing(source, sink) {
    new Writer(sink).writeSync(new Uint8Array(2_000_000));
    throw new Failure('damaged', { format: 'PNG' });
  },
  async requesting(source, sink) {
    await requestFromWorker(new TextDecoder().decode(new Reader(source).readSync(8, source.size)).split(' '));
    await this.stream(source, sink);
  },
});
