import { expect, test } from 'vitest';
import { lentByAnotherApp } from '../../src/phone/shared-files';

const APP_ID = 'org.example.converter';

test.each([
  ['content://media/external/images/media/12', true],
  ['content://10@org.example.mail.files/attachments/a%20b.pdf', true],
  [`content://${APP_ID}plus.files/a.pdf`, true],
  [`file:///data/data/${APP_ID}/files/SQLite/converter.db`, false],
  [`/data/data/${APP_ID}/cache/a.jpg`, false],
  [`content://${APP_ID}.FileSystemFileProvider/a.jpg`, false],
  [`content://0@${APP_ID}.provider/a.jpg`, false],
  ['content://org%2Eexample.converter.provider/a.jpg', false],
])('a share of %s is taken: %s', (uri, taken) => {
  expect(lentByAnotherApp([{ uri, name: 'a', size: 1 }], APP_ID)).toHaveLength(Number(taken));
});
