export const audio = {
  bitrate: 'Bitrate',
  sampleRate: 'Abtastrate',
  kbps: '{{kbps, number}} kbit/s',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: 'Automatisch',
  original: 'Original',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'Abspielen',
  playEnding: 'Letzte Sekunden abspielen',
  stop: 'Stopp',
} as const;

export const trim = {
  title: 'Kürzen',
  start: 'Anfang',
  end: 'Ende',
  startHandle: 'Anfangsmarke',
  endHandle: 'Endmarke',
  whole: 'Volle Länge, {{length}}',
  keeps: 'Behält {{kept}} von {{length}}',
  everyFile: 'Dieselben Zeiten für jede Datei',
  reset: 'Volle Länge behalten',
  badTime: 'Gib eine Zeit wie 1:30 oder 90.5 ein.',
} as const;

export const audioProblems = {
  'trim-outside':
    'Der Ausschnitt beginnt nach dem Ende dieser Datei ({{length}}). Wähle einen früheren Anfang.',
  'trim-reversed': 'Das Ende muss nach dem Anfang liegen.',
  'no-decoder': 'Dieses Handy kann {{codec}} nicht decodieren',
  'no-sound': 'Diese Datei enthält keinen Ton zum Konvertieren.',
  'sound-protected':
    'Diese Aufnahme ist kopiergeschützt. Nur die App, aus der sie stammt, kann sie abspielen.',
  'too-many-channels':
    'Eine Aufnahme mit {{channels}} Kanälen lässt sich nicht in {{format}} konvertieren. Wähle WAV oder AIFF.',
  'sound-too-long':
    'Das Ergebnis wäre größer als die {{limit, bytes}}, die {{format}} fasst. Wähle FLAC oder kürze die Aufnahme.',
  'sound-cut-short':
    'Diese {{format}}-Datei ist unvollständig, daher enthält das Ergebnis nur {{length}} Ton. Kopiere oder lade sie nach Möglichkeit erneut.',
  'sound-damaged':
    'Teile dieser {{format}}-Datei sind beschädigt oder fehlen, daher kann das Ergebnis springen oder zu früh enden. Kopiere oder lade sie nach Möglichkeit erneut.',
  'sound-track-skipped':
    'Eine {{codec}}-Tonspur wurde weggelassen, weil dieses Handy sie nicht decodieren kann.',
  'sound-only': 'Diese Datei enthält auch ein Video, das weggelassen wurde.',
  'bitrate-adjusted':
    '{{format}} erlaubt für diesen Ton keine {{wanted, number}} kbit/s, daher wurden {{used, number}} kbit/s verwendet.',
  'sample-rate-adjusted':
    '{{format}} erlaubt für diesen Ton keine {{wanted, number}} kHz, daher wurden {{used, number}} kHz verwendet.',
  'depth-reduced':
    'Der Ton wurde für {{format}} von {{from}} auf {{to}} Bit gerundet. WAV und AIFF behalten jedes Bit.',
  'mixed-to-stereo': 'Die {{channels}} Kanäle wurden zu Stereo gemischt, denn mehr fasst {{format}} nicht.',
  'speakers-changed':
    'Alle Kanäle sind erhalten, aber {{format}} legt einige auf andere Lautsprecher. FLAC behält die Zuordnung.',
  'tags-dropped': 'Diese Tags ließen sich nicht in {{format}} übernehmen: {{names}}.',
  'covers-dropped_one': '{{count}} Coverbild ließ sich nicht in {{format}} übernehmen.',
  'covers-dropped_other': '{{count}} Coverbilder ließen sich nicht in {{format}} übernehmen.',
  'sound-chapters-dropped': 'Die Kapitel ließen sich nicht in {{format}} übernehmen.',
} as const;
