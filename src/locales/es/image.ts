export const image = {
  size: 'Tamaño',
  sizes: {
    original: 'Original',
    large: 'Grande, {{side}} px',
    medium: 'Mediano, {{side}} px',
    small: 'Pequeño, {{side}} px',
    percent: 'En porcentaje',
    pixels: 'En píxeles',
  },
  scale: 'Escala',
  width: 'Ancho máximo',
  height: 'Alto máximo',
  pixels: 'px',
  crop: 'Recortar',
  cropNone: 'Imagen completa',
  cropFree: 'Libre',
  cropShape: '{{width}}:{{height}}',
  framed: 'Cómo quedará encuadrada la imagen',
  result_one: 'El resultado será de {{width}} × {{height}}',
  result_many: 'Las {{count, number}} tendrán los mismos cambios. La primera será de {{width}} × {{height}}',
  result_other: 'Las {{count, number}} tendrán los mismos cambios. La primera será de {{width}} × {{height}}',
  quality: 'Calidad',
  qualityHint: 'Cuanto más baja, menos ocupa',
  qualityUnchanged: 'Sin cambios',
  losslessFitHint: 'Este formato solo ocupa menos al reducir sus dimensiones',
  allowSmaller: 'Permitir dimensiones menores',
  allowSmallerHint: 'Así siempre cabe',
  before: 'Antes',
  after: 'Después',
  divider: 'Divisor entre antes y después',
} as const;

export const imageProblems = {
  'picture-too-large': 'Esta imagen supera el límite de {{limit, number}} megapíxeles.',
  'frames-too-large':
    'En total, sus fotogramas o páginas superan el límite de {{limit, number}} megapíxeles.',
  'side-too-long':
    '{{format}} admite hasta {{limit, number}} píxeles por lado. Reduce la imagen o elige PNG.',
  'crop-outside': 'El recorte queda fuera de esta imagen, que mide {{width}} × {{height}} píxeles.',
  'raw-unsupported':
    'Los datos del sensor están incompletos o dañados, o son de una cámara que la app no conoce.',
  'dng-jpeg-xl':
    'Este DNG está comprimido con JPEG XL, que la app no puede revelar. En la cámara, elige JPEG sin pérdida para RAW.',
  'picture-over-size':
    'El resultado más pequeño ocupa {{size, bytes}}, más que tu límite de {{limit, bytes}}. Permite dimensiones menores o indica un tamaño mayor.',
  'picture-made-smaller': 'Se redujo a {{width}} × {{height}} píxeles para que cupiera.',
  'transparency-flattened':
    '{{format}} no admite transparencia, así que las zonas transparentes ahora son blancas.',
  'soft-edges-flattened':
    '{{format}} no admite transparencia parcial, así que los bordes suaves ahora son duros.',
  'animation-dropped': 'Solo se conservó el primer fotograma. Elige GIF o WebP para conservar la animación.',
  'colours-converted': 'No se pudo conservar el perfil de color, así que los colores se convirtieron a sRGB.',
  'hdr-picture-mapped': 'Esta imagen HDR se convirtió a brillo estándar.',
  'colour-depth-reduced': 'La profundidad de color se redujo de {{bits}} a 8 bits por canal.',
  'photo-details-dropped':
    '{{format}} no puede guardar la fecha de captura, los datos de la cámara ni los pies de foto.',
  'photo-details-trimmed':
    'Algunos pies de foto, palabras clave o notas de edición no cabían y se omitieron.',
  'layers-flattened': 'Las capas se combinaron en una sola imagen.',
  'motion-dropped': 'Se omitió el vídeo de la foto con movimiento.',
  'other-pictures-dropped': 'Este archivo contiene varias imágenes. Solo se convirtió la principal.',
  'linked-pictures-skipped':
    'Se omitieron las imágenes enlazadas en este SVG. Incrústalas para conservarlas.',
} as const;
