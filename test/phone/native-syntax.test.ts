import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { ROOT } from './expo';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const sources = readdirSync(join(ROOT, 'native'), { recursive: true }).filter(
  (path) => extname(path) in LANGUAGES,
);
const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

/** The parser marks what it cannot place, and puts in an empty token for one that it misses. */
function flawsIn(node): string[] {
  const flawed = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return flawed ? [`line ${node.range().start.line + 1}: ${node.kind()}`] : node.children().flatMap(flawsIn);
}

test.each(sources)('%s parses, and would not without its last brace', (path) => {
  const flawsOf = (text: string) => flawsIn(parse(LANGUAGES[extname(path)], text).root());
  const source = read(`native/${path}`);
  expect(flawsOf(source)).toEqual([]);
  expect(flawsOf(source.replace(/}(?=[^}]*$)/, ''))).not.toEqual([]);
});

test.each([
  ['IosBridge', 'SystemBridgeModule.swift'],
  ['AndroidBridge', 'SystemBridgeModule.kt'],
])('%s declares the functions that %s has', (name, file) => {
  const [declaration] = new RegExp(`interface ${name} {.*?^}`, 'sm').exec(read('src/phone/system-bridge.ts'));
  const source = read(`native/${sources.find((path) => path.endsWith(file))}`);
  expect(source.match(/(?<=Function\(")\w+/g).sort()).toEqual(declaration.match(/\w+(?=\()/g).sort());
});
