export const paste = {
  tile: 'Paste',
  title: 'Type or paste',
  empty: 'There is nothing on the clipboard to read.',
  field: 'Text or number',
  tryOne: 'For example',
  /** Each must be a phrase that the app reads in this language. */
  examples: { distance: '26 miles to km', height: '5 ft 11 in to cm', oven: '350F', money: '10 EUR in USD' },
  open: 'Convert',
} as const;
