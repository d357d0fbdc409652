import { expect, test } from 'vitest';
import { allowedInputs, EMPTY_DRAFT, withInputs } from '../../src/core/bench/draft';
import { removesLocation } from '../../src/core/formats/options';

const picture = (uri, hasAlpha = false) => ({
  file: { uri, name: uri, size: 1 },
  info: { domain: 'image', format: 'heic', hasAlpha },
});
const [photo, logo] = [picture('photo'), picture('logo', true)];

test('the target follows the inputs until the user has set something', () => {
  const guessed = withInputs(EMPTY_DRAFT, [photo], {});
  expect(guessed.groups[0].target).toBe('jpeg');
  expect(withInputs(guessed, [photo, logo], {}).groups[0].target).toBe('png');

  const chosen = { ...guessed, groups: [{ ...guessed.groups[0], guessed: false }] };
  expect(withInputs(chosen, [photo, logo, photo], {}).groups).toMatchObject([
    { target: 'jpeg', inputs: [photo, logo] },
  ]);
});

test('a preset waits for files, and removes location whatever the Bench remembers', () => {
  const preset = { domain: 'image', target: 'webp', options: { quality: 40 } };
  const waiting = withInputs({ ...EMPTY_DRAFT, preset }, [], {});
  const loaded = withInputs(waiting, [photo], { stripLocation: false });
  expect(loaded).toMatchObject({ preset: null, groups: [preset] });
  expect(removesLocation(loaded.groups[0].options)).toBe(true);
});

test('a refused group is cut to what the limit has room for', () => {
  const [group] = withInputs(EMPTY_DRAFT, [photo, logo], {}).groups;
  expect(allowedInputs(group, { reason: 'daily', left: 1 })).toEqual([photo]);
  expect(allowedInputs(group, { reason: 'daily', left: 0 })).toEqual([]);
  expect(allowedInputs(group, { reason: 'pro-only' })).toEqual([]);
});
