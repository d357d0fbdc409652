export const video = {
  expected: 'Etwa {{bytes, bytes}}',
  size: 'Größe',
  originalSize: 'Original',
  automaticSize: 'Automatisch',
  longSide: 'Bis {{side}} px',
  wide: '{{width}} px breit',
  customSize: 'Eigene',
  mute: 'Ohne Ton',
  muteHint: 'Lässt den Ton ganz weg',
  frameRate: 'Bildrate',
  framesPerSecond: '{{rate, number}} fps',
  frames: 'Einzelbilder',
  oneFrame: 'Ein Bild',
  manyFrames: 'Eine Serie',
  frameAt: 'Bild bei',
  position: 'Position',
  chosenFrame: 'Das Einzelbild bei {{time}}',
  every: 'Ein Bild alle',
  everyMissing: 'Gib eine Anzahl von Sekunden ein.',
  seconds: 's',
  pictures_one: '{{count, number}} Bild',
  pictures_other: '{{count, number}} Bilder',
} as const;

export const videoProblems = {
  'cannot-compress':
    'Dieses Handy kann das Video nicht weiter verkleinern. Schalte „Komprimieren“ aus, um es trotzdem zu konvertieren.',
  'cannot-encode-size':
    'Dieses Handy kann kein Video in {{width}} × {{height}} codieren. Wähle eine Stufe unter „Komprimieren“ oder eine andere Größe.',
  'frame-outside':
    'Dieses Video ist nur {{seconds, number(maximumFractionDigits: 1)}} s lang. Wähle ein früheres Einzelbild.',
  'too-many-frames':
    'Das ergibt {{frames, number}} Bilder, das Limit liegt bei {{limit, number}}. Kürze das Video oder vergrößere den Abstand.',
  'gif-too-long':
    'Bei dieser Größe und Bildrate kann ein GIF {{seconds, number}} s dauern. Kürze das Video oder verringere einen der Werte.',
  'video-already-small':
    'Dieses Handy kann das Video nicht weiter verkleinern, daher ist die Qualität unverändert.',
  'video-over-size':
    'Das kleinste Ergebnis hat {{bytes, bytes}}, mehr als {{limit, bytes}}. Kürze das Video oder lass den Ton weg.',
  'video-partly-damaged':
    'Teile dieses Videos sind beschädigt, daher kann das Ergebnis springen oder Fehler zeigen. Prüfe es, bevor du das Original löschst.',
  'video-transparency-left-out':
    'Die Transparenz des Videos wurde weggelassen. Transparente Bereiche sind jetzt deckend.',
  'mixed-to-surround': 'Die {{channels}} Tonkanäle wurden zu 5.1 gemischt. Mehr spielt nicht jedes Handy ab.',
  'hdr-flattened': 'HDR wurde zu SDR, daher leuchten helle Bereiche weniger.',
  'dolby-vision-left-out': 'Das Video bleibt HDR, aber ohne Dolby-Vision-Ebene.',
  'subtitles-left-out_one': '{{count, number}} Untertitelspur wurde weggelassen.',
  'subtitles-left-out_other': '{{count, number}} Untertitelspuren wurden weggelassen.',
  'picture-tracks-left-out_one': '{{count, number}} weitere Videospur wurde weggelassen.',
  'picture-tracks-left-out_other': '{{count, number}} weitere Videospuren wurden weggelassen.',
  'data-tracks-left-out_one':
    '{{count, number}} Spur mit Kameradaten, die einen Standort enthalten können, wurde weggelassen.',
  'data-tracks-left-out_other':
    '{{count, number}} Spuren mit Kameradaten, die einen Standort enthalten können, wurden weggelassen.',
  'attachments-left-out_one':
    '{{count, number}} Anhang, etwa ein Coverbild oder eine Schrift, wurde weggelassen.',
  'attachments-left-out_other':
    '{{count, number}} Anhänge, etwa Coverbilder oder Schriften, wurden weggelassen.',
  'video-chapters-left-out_one': '{{count, number}} Kapitelmarke wurde weggelassen.',
  'video-chapters-left-out_other': '{{count, number}} Kapitelmarken wurden weggelassen.',
} as const;
