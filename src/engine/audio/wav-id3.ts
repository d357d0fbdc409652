import type { Task } from '../domain';
import { ascii, joined, little } from '../io/bytes';
import type { Sink } from '../io/services';
import { Writer } from '../io/writer';
import { CODECS } from './codecs';
import type { Sleeve } from './sleeve';
import { emptyFile } from './sleeve-command';

/** What FFmpeg writes into a WAV's own list of tags. */
const LISTED = ['title', 'artist', 'album', 'genre', 'date', 'track', 'comment', 'copyright'];
const PLAIN_TEXT = /^[ -~]*$/;
const ANY_SIGNAL = { sampleRateHz: 44100, channels: 1 };
const RIFF = { sizeAt: 4, headerBytes: 8 };

/**
 * That list has few names, no stated text encoding and no pictures. Players look for the rest in an "id3 " chunk,
 * which FFmpeg reads but does not write.
 */
export async function appendId3(sleeve: Sleeve, wav: Sink, wavBytes: number, task: Task): Promise<void> {
  const { tags, covers, chapters } = sleeve;
  const allListed = tags.every(([name, value]) => LISTED.includes(name) && PLAIN_TEXT.test(value));
  if (allListed && covers.length + chapters.length === 0) return;

  // An MP3 with no frames is a bare ID3 tag.
  const tag = await emptyFile(
    sleeve,
    ANY_SIGNAL,
    [...CODECS.mp3.muxer(ANY_SIGNAL), '-write_xing', '0'],
    task,
  );
  const chunk = joined([ascii('id3 '), little(4, tag.length), tag, new Uint8Array(tag.length % 2)]);
  const writer = new Writer(wav);
  writer.position = wavBytes;
  await writer.write(chunk);
  writer.position = RIFF.sizeAt;
  await writer.write(little(4, wavBytes + chunk.length - RIFF.headerBytes));
  await writer.flush();
}
