export const audio = {
  bitrate: 'Bitrate',
  sampleRate: 'Sample rate',
  kbps: '{{kbps, number}} kbps',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: 'Automatic',
  original: 'Original',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'Play',
  playEnding: 'Play the last seconds',
  stop: 'Stop',
} as const;

export const trim = {
  title: 'Trim',
  start: 'Start',
  end: 'End',
  startHandle: 'Start handle',
  endHandle: 'End handle',
  whole: 'Whole length, {{length}}',
  keeps: 'Keeps {{kept}} of {{length}}',
  everyFile: 'The same times for every file',
  reset: 'Keep the whole length',
  badTime: 'Type a time such as 1:30 or 90.5.',
} as const;

export const audioProblems = {
  'trim-outside': 'The trim starts after this file’s end, {{length}}. Choose an earlier start.',
  'trim-reversed': 'The trim must end after it starts.',
  'no-decoder': 'This phone cannot decode {{codec}}',
  'no-sound': 'This file has no sound to convert.',
  'sound-protected': 'This recording is copy-protected, so only the app that it came from can play it.',
  'too-many-channels': 'A recording with {{channels}} channels cannot become {{format}}. Choose WAV or AIFF.',
  'sound-too-long':
    'The result would be over the {{limit, bytes}} that {{format}} can hold. Choose FLAC, or trim the recording.',
  'sound-cut-short':
    'This {{format}} file is cut short, so the result has only {{length}} of sound. If you can, copy or download it again.',
  'sound-damaged':
    'Parts of this {{format}} file are damaged or missing, so the result may skip or end early. If you can, copy or download it again.',
  'sound-track-skipped': 'A {{codec}} sound track was left out, because this phone cannot decode it.',
  'sound-only': 'This file also holds a video, which was left out.',
  'bitrate-adjusted':
    '{{format}} cannot take this sound at {{wanted, number}} kbps, so {{used, number}} kbps was used.',
  'sample-rate-adjusted':
    '{{format}} cannot take this sound at {{wanted, number}} kHz, so {{used, number}} kHz was used.',
  'depth-reduced':
    'The {{from}}-bit sound was rounded to {{to}} bits for {{format}}. WAV and AIFF keep every bit.',
  'mixed-to-stereo': 'The {{channels}} channels were mixed to stereo, the most that {{format}} holds.',
  'speakers-changed':
    'All channels were kept, but {{format}} sends some of them to other speakers. FLAC keeps the layout.',
  'tags-dropped': 'These tags could not be kept in {{format}}: {{names}}.',
  'covers-dropped_one': '{{count}} cover picture could not be kept in {{format}}.',
  'covers-dropped_other': '{{count}} cover pictures could not be kept in {{format}}.',
  'sound-chapters-dropped': 'The chapters could not be kept in {{format}}.',
} as const;
