export const image = {
  size: 'Größe',
  sizes: {
    original: 'Original',
    large: 'Groß, {{side}} px',
    medium: 'Mittel, {{side}} px',
    small: 'Klein, {{side}} px',
    percent: 'In Prozent',
    pixels: 'In Pixeln',
  },
  scale: 'Skalierung',
  width: 'Max. Breite',
  height: 'Max. Höhe',
  pixels: 'px',
  crop: 'Zuschneiden',
  cropNone: 'Ganzes Bild',
  cropFree: 'Frei',
  cropShape: '{{width}}:{{height}}',
  framed: 'Vorschau des Bildausschnitts',
  result_one: 'Das Ergebnis wird {{width}} × {{height}} groß',
  result_other: 'Alle {{count, number}} werden gleich bearbeitet. Das erste wird {{width}} × {{height}} groß',
  quality: 'Qualität',
  qualityHint: 'Niedriger ergibt eine kleinere Datei',
  qualityUnchanged: 'Unverändert',
  losslessFitHint: 'Dieses Format wird nur mit kleineren Maßen kleiner',
  allowSmaller: 'Kleinere Maße erlauben',
  allowSmallerHint: 'Dann passt es immer',
  before: 'Vorher',
  after: 'Nachher',
  divider: 'Trennlinie zwischen Vorher und Nachher',
} as const;

export const imageProblems = {
  'picture-too-large': 'Dieses Bild überschreitet das Limit von {{limit, number}} Megapixeln.',
  'frames-too-large':
    'Die Einzelbilder oder Seiten überschreiten zusammen das Limit von {{limit, number}} Megapixeln.',
  'side-too-long':
    '{{format}} erlaubt höchstens {{limit, number}} Pixel pro Kante. Verkleinere das Bild oder wähle PNG.',
  'crop-outside': 'Der Ausschnitt liegt außerhalb dieses Bildes mit {{width}} × {{height}} Pixeln.',
  'raw-unsupported':
    'Die Sensordaten sind unvollständig, beschädigt oder von einer Kamera, die die App nicht kennt.',
  'dng-jpeg-xl':
    'Dieses DNG ist mit JPEG XL komprimiert, was die App nicht entwickeln kann. Wähle in der Kamera verlustfreies JPEG für RAW.',
  'picture-over-size':
    'Das kleinste Ergebnis hat {{size, bytes}}, mehr als deine {{limit, bytes}}. Erlaube kleinere Maße oder gib eine höhere Dateigröße an.',
  'picture-made-smaller': 'Damit es passt, wurde es auf {{width}} × {{height}} Pixel verkleinert.',
  'transparency-flattened':
    '{{format}} kennt keine Transparenz, daher sind transparente Bereiche jetzt weiß.',
  'soft-edges-flattened': '{{format}} kennt keine Halbtransparenz, daher sind weiche Kanten jetzt hart.',
  'animation-dropped':
    'Nur das erste Einzelbild wurde übernommen. Wähle GIF oder WebP, um die Animation zu behalten.',
  'colours-converted':
    'Das Farbprofil ließ sich nicht übernehmen, daher wurden die Farben in sRGB konvertiert.',
  'hdr-picture-mapped': 'Dieses HDR-Bild wurde auf Standardhelligkeit umgerechnet.',
  'colour-depth-reduced': 'Die Farbtiefe wurde von {{bits}} auf 8 Bit pro Kanal verringert.',
  'photo-details-dropped': '{{format}} kann weder Aufnahmedatum noch Kameradaten oder Bildtexte speichern.',
  'photo-details-trimmed':
    'Einige Bildtexte, Schlagwörter oder Bearbeitungsnotizen passten nicht und wurden weggelassen.',
  'layers-flattened': 'Die Ebenen wurden zu einem Bild zusammengefügt.',
  'motion-dropped': 'Der Videoclip des Bewegungsfotos wurde weggelassen.',
  'other-pictures-dropped': 'Diese Datei enthält mehrere Bilder. Nur das Hauptbild wurde konvertiert.',
  'linked-pictures-skipped':
    'In diesem SVG verknüpfte Bilder wurden weggelassen. Bette sie ein, um sie zu behalten.',
} as const;
