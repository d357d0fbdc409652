// Draws the app's mark into native/art, and as Android's vector for the tile and the notification.
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { dark, light } from '../src/ui/palette';

const PIXELS = 1024;
const GRID = 24;
const STROKE = 1.6;
const VECTOR = 'native/modules/system-bridge/android/src/main/res/drawable/app_mark.xml';

/** A square and a circle, with an arrow from each to the other. */
const SHAPES =
  'M4.5 2.5h4a2 2 0 0 1 2 2v4a2 2 0 0 1 -2 2h-4a2 2 0 0 1 -2 -2v-4a2 2 0 0 1 2 -2z M13.3 17.5a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0 -8.4 0z';
const ARROWS =
  'M13.8 4.2h0.7a3 3 0 0 1 3 3v3 M15.3 8.2l2.2 2.2l2.2 -2.2 M10.2 19.8h-0.7a3 3 0 0 1 -3 -3v-3 M8.7 15.8l-2.2 -2.2l-2.2 2.2';

/** `share` is how much of the side the mark takes. Android shows only a circle of 61% for certain. */
const PICTURES = {
  icon: { ink: light.onAccent, ground: light.accent, share: 0.66 },
  'icon-dark': { ink: dark.accent, ground: 'none', share: 0.66 },
  'icon-android': { ink: light.onAccent, ground: 'none', share: 0.45 },
  splash: { ink: light.accent, ground: 'none', share: 1 },
  'splash-dark': { ink: dark.accent, ground: 'none', share: 1 },
};

for (const [name, { ink, ground, share }] of Object.entries(PICTURES)) {
  const side = GRID / share;
  const start = (GRID - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="${start} ${start} ${side} ${side}">
    <rect x="${start}" y="${start}" width="${side}" height="${side}" fill="${ground}"/>
    <g stroke="${ink}" stroke-width="${STROKE}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${SHAPES}" fill="${ink}"/><path d="${ARROWS}" fill="none"/>
    </g>
  </svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`native/art/${name}.png`);
}

const stroked = `android:strokeColor="#FFF" android:strokeWidth="${STROKE}" android:strokeLineCap="round" android:strokeLineJoin="round"`;
writeFileSync(
  VECTOR,
  `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${GRID}dp" android:height="${GRID}dp" android:viewportWidth="${GRID}" android:viewportHeight="${GRID}">
  <path android:pathData="${SHAPES}" android:fillColor="#FFF" ${stroked} />
  <path android:pathData="${ARROWS}" ${stroked} />
</vector>
`,
);
