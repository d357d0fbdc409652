export const archiveProblems = {
  'archive-password': 'Password-protected archives are not supported',
  'archive-method':
    'This archive is packed in a way that the app cannot unpack. Ask for it as a ZIP or a standard 7z.',
  'archive-empty': 'This archive has nothing in it that a ZIP can hold.',
  'missing-volume': '{{name}} is missing. Pick all the parts of this archive together.',
  'too-many-entries': 'This archive is over the limit of {{limit, number}} entries.',
  'unpacked-too-large': 'Unpacked, this archive is over the limit of {{limit, bytes}}.',
  'already-zip': 'This was already a ZIP. It was checked and packed again in the standard way.',
  'entries-moved-inside_one': '“{{name}}” pointed outside the archive, and was placed inside the ZIP.',
  'entries-moved-inside_other':
    '{{count, number}} entries, such as “{{name}}”, pointed outside the archive, and were placed inside the ZIP.',
  'entries-renamed_one': 'Two entries had the same name. One is now “{{name}}”.',
  'entries-renamed_other':
    '{{count, number}} entries had names already in use, and were numbered, such as “{{name}}”.',
  'links-left-out_one': 'The link “{{name}}” points outside the archive, and was left out.',
  'links-left-out_other':
    '{{count, number}} links, such as “{{name}}”, point outside the archive, and were left out.',
  'devices-left-out_one': '“{{name}}” is a device or pipe, which a ZIP cannot hold, and was left out.',
  'devices-left-out_other':
    '{{count, number}} devices or pipes, such as “{{name}}”, were left out: a ZIP cannot hold them.',
} as const;
