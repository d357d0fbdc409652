export const imageProblems = {
  'picture-too-large': 'This picture is over the limit of {{limit, number}} megapixels.',
  'frames-too-large': 'Its frames or pages together are over the limit of {{limit, number}} megapixels.',
  'side-too-long':
    '{{format}} holds at most {{limit, number}} pixels a side. Resize the picture or choose PNG.',
  'crop-outside': 'The crop lies outside this picture, which is {{width}} × {{height}} pixels.',
  'raw-unsupported': 'The sensor data is cut short, damaged or from a camera that the app does not know.',
  'dng-jpeg-xl':
    'This DNG is compressed with JPEG XL, which the app cannot develop. In the camera, choose JPEG Lossless for RAW.',
  'picture-over-size':
    'The smallest result is {{size, bytes}}, over your {{limit, bytes}}. Allow smaller dimensions, or name a larger size.',
  'picture-made-smaller': 'It was resized to {{width}} × {{height}} pixels to fit.',
  'transparency-flattened': '{{format}} has no transparency, so transparent areas are now white.',
  'soft-edges-flattened': '{{format}} has no partial transparency, so soft edges are now hard.',
  'animation-dropped': 'Only the first frame was kept. Choose GIF or WebP to keep the animation.',
  'colours-converted': 'The colour profile could not be kept, so the colours were converted to sRGB.',
  'hdr-picture-mapped': 'This HDR picture was converted to standard brightness.',
  'depth-reduced': 'Colour depth was reduced from {{bits}} to 8 bits a channel.',
  'photo-details-dropped': '{{format}} cannot hold the capture date, camera data or captions.',
  'photo-details-trimmed': 'Some captions, keywords or editing notes did not fit and were left out.',
  'layers-flattened': 'The layers were merged into one picture.',
  'motion-dropped': 'The motion photo’s video clip was left out.',
  'other-pictures-dropped': 'This file holds several pictures. Only the main one was converted.',
  'linked-pictures-skipped': 'Pictures that this SVG links to were left out. Embed them to keep them.',
} as const;
