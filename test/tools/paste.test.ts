import { expect, test } from 'vitest';
import { toolInput } from '../../src/core/paste/tools';

const PASTED = {
  colour: ['#ff8800', 'rgb(255, 136, 0)', 'teal'],
  bases: ['0xFF', '-0b1010'],
  timestamp: ['1700000000', '1700000000123\n', '2024-05-02T14:30:00Z', '2 May 2024', '01/02/2024'],
  roman: ['MCMXCIV', 'xiv'],
  data: ['{"a": 1}', '[1, 2]', 'a,b\n1,2', '\tb\n1\t2', 'Prices\n\na;b\n1;2', 'a: 1\nb: [1, 2]', '- a\n- b'],
  base64: ['SGVsbG8sIHdvcmxkIQ==', 'data:image/png;base64,iVBORw0KGgo='],
  hash: ['900150983cd24fb0d6963f7d28e17f72', `${'ab'.repeat(32)}  disk.iso`],
};

test.each(Object.entries(PASTED).flatMap(([tool, texts]) => texts.map((text) => [text, tool])))(
  '%j opens the %s tool',
  (text, tool) => {
    expect(toolInput(text)?.input.tool).toBe(tool);
  },
);

test.each([
  '',
  '350F',
  '100',
  '123456',
  '1,500',
  '5 mm',
  'cm',
  '10 cd',
  '1000 1/2',
  '1 2 3',
  '1,000,000 miles',
  '26 miles to km',
  'internationalization',
  'AAECAwQFBgcIDg8Q',
  'Dear Ann,\nsee you soon.',
])('%j is left for the units', (text) => {
  expect(toolInput(text)).toBeNull();
});
