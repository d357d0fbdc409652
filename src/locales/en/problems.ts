export const problems = {
  'empty-file': 'This file is empty.',
  'unknown-format': 'This is not a kind of file that the app can convert.',
  truncated: 'This {{format}} file is cut short. Download or copy it again.',
  damaged: 'This {{format}} file is damaged and cannot be read.',
  'source-missing': '{{name}} has been moved, changed or deleted. Pick it again.',
  'file-too-large': 'This file is over the limit of {{limit, bytes}}.',
  'not-enough-memory':
    'This needs about {{needed, bytes}} of memory, and this phone can spare {{limit, bytes}}.',
  'not-enough-space': 'Not enough space',
  'wrong-target': 'This kind of file cannot be converted to {{target}}.',
  'cannot-read': 'This phone cannot read {{format}}.',
  'cannot-write': 'This phone cannot write {{format}}.',
  'no-webassembly':
    'WebAssembly is switched off. If Lockdown Mode is on, exclude this app from it in Settings.',
  'bad-output': 'The result failed its check ({{flaw}}), so it was not kept. Your original is unchanged.',
  interrupted: 'Interrupted',
  'engine-stopped': 'The converter stopped, perhaps for lack of memory. Close other apps and try again.',
  unexpected: 'Something went wrong: {{detail}}',
} as const;
