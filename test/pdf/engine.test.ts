import { describe, expect, test } from 'vitest';
import { testPhone } from '../support/phone';
import { compressCases } from './compress-cases';
import { editCases } from './edit-cases';
import { fromTextCases } from './from-text-cases';
import { refusalCases } from './refusal-cases';
import { toImagesCases } from './to-images-cases';
import { toTextCases } from './to-text-cases';

const app = testPhone();

test('every probe passes', async () => {
  await app.phone.engine.probe({ domain: 'pdf', direction: 'read', format: 'pdf' });
  await app.phone.engine.probe({ domain: 'text', direction: 'write', format: 'pdf' });
  for (const format of ['jpeg', 'png', 'pdf', 'txt'])
    await expect(
      app.phone.engine.probe({ domain: 'pdf', direction: 'write', format }),
    ).resolves.toBeUndefined();
});

describe('bad input', () => refusalCases(app));
describe('to images', () => toImagesCases(app));
describe('merge, split and rotate', () => editCases(app));
describe('compress', () => compressCases(app));
describe('to text', () => toTextCases(app));
describe('text to PDF', () => fromTextCases(app));
