export const settings = {
  title: 'Settings',
  free: 'Free plan',
  restoreHint: 'If you bought Pro on another phone, or before reinstalling',
  restored: 'Pro is restored',
  notRestored: 'Nothing to restore',
  general: 'General',
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  capabilitiesHint: 'What this phone can convert',
  currency: 'Currency',
  storage: {
    title: 'Storage',
    none: 'None',
    results: {
      title: 'Converted files',
      clear: 'Delete converted files',
      question: 'Delete all converted files?',
      consequence:
        'This removes them from the app’s folder ({{used}}), and cannot be undone. What you saved or shared elsewhere stays.',
    },
    copies: {
      title: 'Copies of picked files',
      clear: 'Delete the copies',
      question: 'Delete the copies now?',
      consequence:
        'They ({{used}}) let History run a conversion again, and go by themselves after two days. Your originals stay.',
    },
    confirm: 'Delete',
    historyHint: 'Your converted files stay',
  },
  about: 'About',
  rate: 'Rate the app',
  feedback: {
    title: 'Send feedback',
    hint: 'With the app’s version and capabilities, and no file names',
    subject: 'Feedback on Offline Converter',
    noMail: 'No mail app was found',
    noMailAdvice: 'Write to {{address}} from anywhere, and paste in the app’s details.',
    copy: 'Copy the details',
  },
  version: 'Version {{version}}',
  privacy: 'No account and no analytics. Files, history and recipes stay on this phone.',
} as const;

export const capabilities = {
  title: 'Capability Sheet',
  summary: '{{available, number}} of {{total, number}} conversions work on this phone',
  measuredAt:
    'Measured {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'Trying a small sample of each format…',
  remeasure: 'Re-measure',
  inputs: 'From',
  codecs: 'With these codecs inside',
  to: 'To {{target}}',
  pro: 'Pro',
  available: 'Available',
  unavailable: 'Unavailable',
  measuring: 'Measuring',
  typed: 'Units and numbers',
  units: 'Units and sizes',
  tools: 'Number and data tools',
  currency: 'Currency, with the last downloaded rates',
} as const;

export const licences = {
  title: 'Licences',
  open: 'Open-source licences',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'The FFmpeg in this app is under the GPL, because its build includes x264 and x265. It ships unmodified, in files of its own, and the app uses only its LGPL components.',
  ffmpegRelease: 'A closed-source store release must first swap in an LGPL build that has these components.',
  components: 'Components in use',
  data: 'Data',
  names: 'Currency names and plural rules come from the Unicode CLDR.',
  weights:
    'Ingredient weights come from GNU units or were checked against vanilla-cookbook. Sizes follow published charts.',
  software_one: '{{count, number}} package',
  software_other: '{{count, number}} packages',
  inside: 'Inside {{name}}',
} as const;
