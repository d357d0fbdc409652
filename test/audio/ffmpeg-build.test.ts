// What the engine takes for granted about the FFmpeg core. These fail when another build is swapped in.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { SIGNS } from '../../src/engine/ffmpeg/signs';
import { STACK_RESTORE } from '../../src/engine/ffmpeg/stack';

const shipped = (name: string) => readFileSync(createRequire(__filename).resolve(name));

test('the export that moves the stack is the one that the core’s script calls stackRestore', () => {
  const [, name] = /stackRestore=Module\["asm"\]\["(\w+)"\]/.exec(String(shipped('@ffmpeg/core'))) ?? [];
  expect(name).toBe(STACK_RESTORE);
});

test('the core still has the words by which its log is read', () => {
  const wasm = shipped('@ffmpeg/core/wasm');
  const phrases = Object.values(SIGNS).flat();
  expect(phrases.filter((words) => !wasm.includes(words))).toEqual([]);
});
