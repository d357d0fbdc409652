export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  ok: 'OK',
  tryAgain: 'Try again',
  working: 'Working',
  failed: 'That did not work',
  needsPro: 'Needs Pro',
  copy: 'Copy {{label}}',
  copied: 'Copied',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  number: {
    invalid: 'Enter a number, in digits only.',
    notWhole: 'Enter a whole number.',
    ambiguous: 'This can be read in two ways. Leave out the thousands separator.',
    atLeast: 'Enter {{min, number}} or more.',
    atMost: 'Enter {{max, number}} or less.',
  },
} as const;

export const shell = {
  failed: 'The app could not open',
  failedAdvice: 'Close it and open it again. Your files are unchanged.',
} as const;
