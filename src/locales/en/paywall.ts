export const paywall = {
  title: 'Unlock everything with Pro',
  promise: 'Pay once. It is never a subscription.',
  owned: 'You have Pro',
  thanks: 'Thank you. All of this is yours to keep.',
  benefits: {
    limits: { title: 'No limits', detail: 'Any batch, any length, as often as you like' },
    documents: { title: 'Every PDF tool', detail: 'Merge, split, rotate, compress and read scans' },
    extras: {
      title: 'Video and image extras',
      detail: 'GIFs, frames, resizing, and AVIF on phones that can write it',
    },
    recipes: { title: 'Unlimited recipes', detail: 'With a widget for your home screen' },
    ads: { title: 'No ads', detail: 'Not a banner, not a pop-up' },
  },
  advertisement: 'Advertisement',
  buy: 'Buy Pro',
  buyFor: 'Buy Pro for {{price}}',
  restore: 'Restore purchase',
  continue: 'Continue',
  storeUnavailable: 'Store unavailable, try later',
  pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  nothingToRestore:
    'This store account has not bought Pro. Check that you are signed in with the one that did.',
} as const;

export const limits = {
  line: {
    images_one: 'Free: up to {{count, number}} image at a time',
    images_other: 'Free: up to {{count, number}} images at a time',
    audio: '{{left, number}} of {{limit, number}} audio conversions left today',
    video: '{{left, number}} of {{limit, number}} video conversions left today',
    archive: '{{left, number}} of {{limit, number}} archive conversions left today',
    videoLength: 'up to {{length}} each',
    proOnly: 'This conversion needs Pro',
  },
  proOnlyAdvice: 'One purchase unlocks every format and tool, for good.',
  imageBatch: 'Too many images for Free',
  imageBatchAdvice_one: 'Free converts {{count, number}} image at a time. Pro converts any number.',
  imageBatchAdvice_other: 'Free converts up to {{count, number}} images at a time. Pro converts any number.',
  noneLeft: 'Today’s limit is reached',
  fewLeft_one: 'Only {{count, number}} conversion is left today',
  fewLeft_other: 'Only {{count, number}} conversions are left today',
  dailyAdvice: {
    audio:
      'Free includes {{limit, number}} audio conversions a day, and starts again at midnight. Pro has no limit.',
    video:
      'Free includes {{limit, number}} video conversions a day, and starts again at midnight. Pro has no limit.',
    archive:
      'Free includes {{limit, number}} archive conversions a day, and starts again at midnight. Pro has no limit.',
  },
  videoLength: 'This video is too long for Free',
  videoLengthAdvice: 'Trim it to {{length}} or less, or go Pro for any length.',
  goPro: 'Go Pro',
  notNow: 'Not now',
} as const;
