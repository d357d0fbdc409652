export const audio = {
  bitrate: 'Tasa de bits',
  sampleRate: 'Muestreo',
  kbps: '{{kbps, number}} kbps',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: 'Automático',
  original: 'Original',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'Reproducir',
  playEnding: 'Reproducir los últimos segundos',
  stop: 'Detener',
} as const;

export const trim = {
  title: 'Recortar',
  start: 'Inicio',
  end: 'Fin',
  startHandle: 'Marca de inicio',
  endHandle: 'Marca de fin',
  whole: 'Duración completa, {{length}}',
  keeps: 'Conserva {{kept}} de {{length}}',
  everyFile: 'Los mismos tiempos para cada archivo',
  reset: 'Conservar todo',
  badTime: 'Escribe un tiempo como 1:30 o 90.5.',
} as const;

export const audioProblems = {
  'trim-outside': 'El recorte empieza después del final del archivo ({{length}}). Elige un inicio anterior.',
  'trim-reversed': 'El fin debe ser posterior al inicio.',
  'no-decoder': 'Este teléfono no puede decodificar {{codec}}',
  'no-sound': 'Este archivo no tiene sonido que convertir.',
  'sound-protected':
    'Esta grabación tiene protección anticopia: solo puede reproducirla la app de la que procede.',
  'too-many-channels':
    'Una grabación de {{channels}} canales no se puede convertir a {{format}}. Elige WAV o AIFF.',
  'sound-too-long':
    'El resultado superaría los {{limit, bytes}} que admite {{format}}. Elige FLAC o recorta la grabación.',
  'sound-cut-short':
    'Este archivo {{format}} está incompleto, así que el resultado solo tiene {{length}} de sonido. Si puedes, vuelve a copiarlo o descargarlo.',
  'sound-damaged':
    'Este archivo {{format}} tiene partes dañadas o ausentes, así que el resultado puede dar saltos o acabar antes. Si puedes, vuelve a copiarlo o descargarlo.',
  'sound-track-skipped':
    'Se omitió una pista de audio {{codec}} porque este teléfono no puede decodificarla.',
  'sound-only': 'Este archivo también contiene un vídeo, que se omitió.',
  'bitrate-adjusted':
    '{{format}} no admite este sonido a {{wanted, number}} kbps, así que se usaron {{used, number}} kbps.',
  'sample-rate-adjusted':
    '{{format}} no admite este sonido a {{wanted, number}} kHz, así que se usaron {{used, number}} kHz.',
  'depth-reduced':
    'El sonido de {{from}} bits se redondeó a {{to}} bits para {{format}}. WAV y AIFF conservan todos los bits.',
  'mixed-to-stereo': 'Los {{channels}} canales se mezclaron en estéreo, el máximo que admite {{format}}.',
  'speakers-changed':
    'Se conservaron todos los canales, pero {{format}} envía algunos a otros altavoces. FLAC mantiene la distribución.',
  'tags-dropped': 'No se pudieron conservar estas etiquetas en {{format}}: {{names}}.',
  'covers-dropped_one': 'No se pudo conservar {{count}} portada en {{format}}.',
  'covers-dropped_many': 'No se pudieron conservar {{count}} de portadas en {{format}}.',
  'covers-dropped_other': 'No se pudieron conservar {{count}} portadas en {{format}}.',
  'sound-chapters-dropped': 'No se pudieron conservar los capítulos en {{format}}.',
} as const;
