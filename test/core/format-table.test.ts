import { format } from 'prettier';
import { expect, test } from 'vitest';
import { catalogue } from '../../src/core/formats/catalogue';

const INTRODUCTION = `# Formats

A test writes this page from the catalogue in \`src/core/formats\`. Each domain's own page explains its options.
`;

const code = (names: readonly string[]) => names.map((name) => `\`${name}\``).join(', ');

function sectionOf([domain, { inputs, targets }]) {
  const byOptions = new Map();
  for (const [id, { options, pro }] of Object.entries(targets)) {
    const others = byOptions.get(code(options)) ?? [];
    byOptions.set(code(options), [...others, code([id]) + (pro ? ' (Pro)' : '')]);
  }
  const labels = new Set(Object.values(inputs).map(({ label }) => label));
  const rows = [...byOptions].map(([options, ids]) => `| ${ids.join(', ')} | ${options} |`);
  return [
    `## ${code([domain])}`,
    '',
    `Reads ${[...labels].join(', ')}.`,
    '',
    '| Target | Options |',
    '|-|-|',
    ...rows,
    '',
  ];
}

test('the table of formats in the docs is the catalogue', async () => {
  const page = [INTRODUCTION, ...Object.entries(catalogue).flatMap(sectionOf)].join('\n');
  await expect(await format(page, { parser: 'markdown' })).toMatchFileSnapshot('../../docs/formats.md');
});
