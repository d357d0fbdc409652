// The fixtures show a white top left corner on red, green, blue and yellow, a second each, and beep at 2 s.
import { join } from 'node:path';
import { expect } from 'vitest';
import { testPhone } from '../support/phone';
import { ffmpeg, probe } from './judge';

export const fixture = (name: string) => join(__dirname, '../fixtures/video', name);
export const CLIP = fixture('clip.mp4');
export const WHOLE = '10 red, 10 green, 10 blue, 10 yellow';

export function videoPhone() {
  const app = testPhone();
  return {
    app,
    /** An input that FFmpeg makes, from the clip if the line names "input". */
    made: async (name: string, line: string) => app.write(name, await ffmpeg(`${line} output`, CLIP)),
    /** Converts without an error, and describes the first output. */
    async convert(path: string, target: string, options = {}) {
      const { error, outputs, warnings } = await app.convert(path, target, options);
      expect(error).toBeNull();
      return { output: outputs[0], outputs, warnings, ...(await probe(outputs[0])) };
    },
  };
}
