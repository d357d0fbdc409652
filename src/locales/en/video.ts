export const video = {
  expected: 'About {{bytes, bytes}}',
  size: 'Size',
  originalSize: 'Original',
  automaticSize: 'Automatic',
  longSide: 'Up to {{side}} px',
  wide: '{{width}} px wide',
  customSize: 'Custom',
  mute: 'Mute',
  muteHint: 'Leaves out all sound',
  frameRate: 'Frame rate',
  framesPerSecond: '{{rate, number}} fps',
  frames: 'Frames to save',
  oneFrame: 'One frame',
  manyFrames: 'A series',
  frameAt: 'Frame at',
  position: 'Position',
  chosenFrame: 'The frame at {{time}}',
  every: 'One frame every',
  everyMissing: 'Type a number of seconds.',
  seconds: 's',
  pictures_one: '{{count, number}} picture',
  pictures_other: '{{count, number}} pictures',
} as const;

export const videoProblems = {
  'cannot-compress':
    'This phone cannot make this video smaller than it is. To convert it anyway, turn Compress off.',
  'cannot-encode-size':
    'This phone cannot encode video at {{width}} × {{height}}. Choose a Compress preset or another size.',
  'frame-outside':
    'This video is only {{seconds, number(maximumFractionDigits: 1)}} s long. Choose an earlier frame.',
  'too-many-frames':
    'That makes {{frames, number}} pictures, and the limit is {{limit, number}}. Trim the video or take them further apart.',
  'gif-too-long':
    'At this size and frame rate a GIF can last {{seconds, number}} s. Trim the video or lower one of them.',
  'video-already-small':
    'This video was already as small as this phone can make it, so its quality is unchanged.',
  'video-over-size':
    'The smallest result is {{bytes, bytes}}, which is over {{limit, bytes}}. Trim or mute the video to go lower.',
  'video-partly-damaged':
    'Parts of this video are damaged, so the result may skip or show errors. Check it before you delete the original.',
  'video-transparency-left-out': 'The video’s transparency was left out, so transparent areas are now solid.',
  'mixed-to-surround': 'The {{channels}} sound channels were mixed to 5.1, the most that all phones play.',
  'hdr-flattened': 'HDR became standard range, so highlights are less bright.',
  'dolby-vision-left-out': 'The video is still HDR, without its Dolby Vision layer.',
  'subtitles-left-out_one': '{{count, number}} subtitle track was left out.',
  'subtitles-left-out_other': '{{count, number}} subtitle tracks were left out.',
  'picture-tracks-left-out_one': '{{count, number}} further video track was left out.',
  'picture-tracks-left-out_other': '{{count, number}} further video tracks were left out.',
  'data-tracks-left-out_one':
    '{{count, number}} track of camera data, which can hold a location, was left out.',
  'data-tracks-left-out_other':
    '{{count, number}} tracks of camera data, which can hold a location, were left out.',
  'attachments-left-out_one':
    '{{count, number}} attachment, such as a cover picture or a font, was left out.',
  'attachments-left-out_other':
    '{{count, number}} attachments, such as cover pictures or fonts, were left out.',
  'video-chapters-left-out_one': '{{count, number}} chapter mark was left out.',
  'video-chapters-left-out_other': '{{count, number}} chapter marks were left out.',
} as const;
