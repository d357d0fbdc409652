export const video = {
  expected: 'Aprox. {{bytes, bytes}}',
  size: 'Tamaño',
  originalSize: 'Original',
  automaticSize: 'Automático',
  longSide: 'Hasta {{side}} px',
  wide: '{{width}} px de ancho',
  customSize: 'Personalizado',
  mute: 'Silenciar',
  muteHint: 'Quita todo el sonido',
  frameRate: 'Fotogramas/s',
  framesPerSecond: '{{rate, number}} fps',
  frames: 'Fotogramas que guardar',
  oneFrame: 'Uno',
  manyFrames: 'Una serie',
  frameAt: 'Fotograma en',
  position: 'Posición',
  chosenFrame: 'El fotograma en {{time}}',
  every: 'Un fotograma cada',
  everyMissing: 'Escribe un número de segundos.',
  seconds: 's',
  pictures_one: '{{count, number}} imagen',
  pictures_many: '{{count, number}} de imágenes',
  pictures_other: '{{count, number}} imágenes',
} as const;

export const videoProblems = {
  'cannot-compress':
    'Este teléfono no puede reducir más este vídeo. Para convertirlo de todos modos, desactiva Comprimir.',
  'cannot-encode-size':
    'Este teléfono no puede codificar vídeo a {{width}} × {{height}}. Elige un nivel de Comprimir u otro tamaño.',
  'frame-outside':
    'Este vídeo solo dura {{seconds, number(maximumFractionDigits: 1)}} s. Elige un fotograma anterior.',
  'too-many-frames':
    'Serían {{frames, number}} imágenes y el límite es de {{limit, number}}. Recorta el vídeo o aumenta el intervalo.',
  'gif-too-long':
    'Con este tamaño y estos fotogramas por segundo, un GIF puede durar {{seconds, number}} s. Recorta el vídeo o baja uno de los dos valores.',
  'video-already-small': 'Este teléfono no puede reducir más este vídeo, así que su calidad no ha cambiado.',
  'video-over-size':
    'El resultado más pequeño ocupa {{bytes, bytes}}, más de {{limit, bytes}}. Recorta o silencia el vídeo para reducirlo.',
  'video-partly-damaged':
    'Este vídeo tiene partes dañadas, así que el resultado puede dar saltos o mostrar errores. Revísalo antes de eliminar el original.',
  'video-transparency-left-out':
    'Se omitió la transparencia del vídeo, así que las zonas transparentes ahora son opacas.',
  'mixed-to-surround':
    'Los {{channels}} canales de sonido se mezclaron a 5.1, lo máximo que reproducen todos los teléfonos.',
  'hdr-flattened': 'El HDR pasó a rango estándar, así que las zonas claras brillan menos.',
  'dolby-vision-left-out': 'El vídeo sigue siendo HDR, sin su capa Dolby Vision.',
  'subtitles-left-out_one': 'Se omitió {{count, number}} pista de subtítulos.',
  'subtitles-left-out_many': 'Se omitieron {{count, number}} de pistas de subtítulos.',
  'subtitles-left-out_other': 'Se omitieron {{count, number}} pistas de subtítulos.',
  'picture-tracks-left-out_one': 'Se omitió {{count, number}} pista de vídeo adicional.',
  'picture-tracks-left-out_many': 'Se omitieron {{count, number}} de pistas de vídeo adicionales.',
  'picture-tracks-left-out_other': 'Se omitieron {{count, number}} pistas de vídeo adicionales.',
  'data-tracks-left-out_one':
    'Se omitió {{count, number}} pista de datos de la cámara, que puede incluir la ubicación.',
  'data-tracks-left-out_many':
    'Se omitieron {{count, number}} de pistas de datos de la cámara, que pueden incluir la ubicación.',
  'data-tracks-left-out_other':
    'Se omitieron {{count, number}} pistas de datos de la cámara, que pueden incluir la ubicación.',
  'attachments-left-out_one': 'Se omitió {{count, number}} adjunto, como una portada o una fuente.',
  'attachments-left-out_many': 'Se omitieron {{count, number}} de adjuntos, como portadas o fuentes.',
  'attachments-left-out_other': 'Se omitieron {{count, number}} adjuntos, como portadas o fuentes.',
  'video-chapters-left-out_one': 'Se omitió {{count, number}} marca de capítulo.',
  'video-chapters-left-out_many': 'Se omitieron {{count, number}} de marcas de capítulo.',
  'video-chapters-left-out_other': 'Se omitieron {{count, number}} marcas de capítulo.',
} as const;
