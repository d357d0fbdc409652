// Ways to write and read sound without the engine.
import { MPEGDecoder } from 'mpg123-decoder';
import { OggOpusDecoder } from 'ogg-opus-decoder';
import { plainCore } from '../support/ffmpeg-core';

/** FFmpeg's plain command line, with none of the engine around it. It gives the file named "out". */
export async function plainFfmpeg(command: string | string[], files: Record<string, Uint8Array | string>) {
  const core = await plainCore();
  const log = [];
  core.setLogger(({ message }) => log.push(message));
  for (const [name, content] of Object.entries(files)) core.FS.writeFile(name, content);
  const args = typeof command === 'string' ? command.split(' ') : command;
  if (core.exec('-v', 'error', ...args, 'out') !== 0) throw new Error(log.join('\n'));
  return Buffer.from(core.FS.readFile('out'));
}

/** The first channel. MP3 is decoded by mpg123 and Opus by libopus, each to the length that the file states. */
export async function decoded(file: Uint8Array, format: string): Promise<Float32Array> {
  if (format !== 'mp3' && format !== 'opus')
    return new Float32Array(
      new Uint8Array(await plainFfmpeg('-i in -af pan=mono|c0=c0 -f f32le', { in: file })).buffer,
    );
  const decoder = format === 'mp3' ? new MPEGDecoder() : new OggOpusDecoder();
  await decoder.ready;
  const { channelData, errors } = await (format === 'mp3' ? decoder.decode(file) : decoder.decodeFile(file));
  decoder.free();
  if (errors.length > 0) throw new Error(errors[0].message);
  return channelData[0];
}
