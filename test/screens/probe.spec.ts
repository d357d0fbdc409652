import { DOMAINS } from '../../src/core/formats/catalogue';
import { probeOnce } from '../app/probe';
import { expect, test } from './app';

test('the probe finds every format and codec in Chromium', async () => {
  const findings = await probeOnce();
  expect(new Set(findings.map(({ domain }) => domain))).toEqual(new Set(DOMAINS));
  expect(findings.filter(({ problem }) => problem)).toEqual([]);
});
