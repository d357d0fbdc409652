/** What packages carry under another licence than their own, and bring no notice for. */
export const COMPILED_IN = [
  { inside: '@ffmpeg/core', name: 'FFmpeg', licence: 'GPL-2.0-or-later', source: 'https://ffmpeg.org' },
  {
    inside: '@ffmpeg/core',
    name: 'LAME',
    licence: 'LGPL-2.0-or-later',
    source: 'https://lame.sourceforge.io',
  },
  {
    inside: '@ffmpeg/core',
    name: 'Ogg, Opus and Vorbis',
    licence: 'BSD-3-Clause',
    source: 'https://xiph.org',
  },
  {
    inside: 'libheif-js',
    name: 'libde265',
    licence: 'LGPL-3.0-or-later',
    source: 'https://github.com/strukturag/libde265',
  },
  {
    inside: 'libraw-wasm',
    name: 'LibRaw',
    licence: 'LGPL-2.1-only OR CDDL-1.0',
    source: 'https://www.libraw.org',
  },
  {
    inside: 'tesseract.js-core',
    name: 'Leptonica',
    licence: 'Leptonica',
    source: 'http://www.leptonica.org',
  },
  {
    inside: '@tesseract.js-data/eng',
    name: 'tessdata',
    licence: 'Apache-2.0',
    source: 'https://github.com/tesseract-ocr',
  },
  {
    inside: '@formatjs/intl-pluralrules',
    name: 'Unicode CLDR',
    licence: 'Unicode-3.0',
    source: 'https://cldr.unicode.org',
  },
];
