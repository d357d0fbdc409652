export const pdf = {
  section: 'PDF',
  tool: 'Herramienta',
  tools: {
    fromImages: 'Imágenes a PDF',
    toImages: 'PDF a imágenes',
    merge: 'Unir',
    split: 'Dividir',
    rotate: 'Girar',
    compress: 'Comprimir',
    fromText: 'Texto a PDF',
    toText: 'PDF a texto',
  },
  toolHints: {
    fromImages: 'Una página por foto',
    toImages: 'Un JPEG o PNG por página',
    merge: 'Une PDF en el orden que elijas',
    split: 'Por intervalos o por páginas',
    rotate: 'Todas las páginas o algunas',
    compress: 'Ligero para enviar',
    fromText: 'De un archivo o texto pegado',
    toText: 'También lee páginas escaneadas',
  },

  page: 'Página {{page, number}}',
  pageNumber: '{{page, number}}',
  pages: 'Páginas',
  allPages: 'Todas o, p. ej., 1-3, 7',
  pagesHint: 'Toca las páginas que quieras usar',
  chosen: 'Elegida',
  resolution: 'Resolución',
  dpi: '{{dpi, number}} ppp',
  scanLanguage: 'Idioma de las páginas escaneadas',
  languages: { any: 'Automático', eng: 'Inglés', deu: 'Alemán', fra: 'Francés', spa: 'Español' },

  presetHints: {
    none: 'El archivo solo se compacta, sin perder calidad.',
    small: 'Imágenes aptas para un teléfono. El texto sigue siendo texto.',
    medium: 'Imágenes aptas para cualquier pantalla. El texto sigue siendo texto.',
    high: 'Imágenes aptas para imprimir. El texto sigue siendo texto.',
    size: 'Imágenes tan nítidas como permita tu límite. El texto sigue siendo texto.',
  },

  order: 'Orden de los archivos',
  mergeNeedsTwo: 'Añade al menos otro PDF para unirlos.',
  mergeOrder: 'Los archivos se unen en el orden en que los eliges.',

  splitBy: 'Dividir por',
  eachPage: 'Páginas',
  byRanges: 'Intervalos',
  ranges: 'Un PDF por intervalo',
  rangesExample: 'P. ej., 1-3, 4-',
  rangesMissing: 'Escribe al menos un intervalo.',
  splitHint: 'Toca una página para empezar ahí otra parte',
  part: 'Parte {{number, number}}',
  makes_one: 'Crea {{count, number}} PDF',
  makes_many: 'Crea {{count, number}} de PDF',
  makes_other: 'Crea {{count, number}} PDF',

  rotateHint: 'Toca una página para girar solo esa',
  degrees: '{{degrees, number}}°',

  text: 'Texto',
  textPlaceholder: 'Escríbelo o pégalo aquí',
  pickTextFile: 'Elegir archivo de texto',
  continue: 'Continuar',
} as const;

export const pdfProblems = {
  'pdf-password':
    'Este PDF requiere contraseña. Ábrelo en un lector de PDF, guarda una copia sin contraseña y elige esa.',
  'too-many-pages': 'Se supera el límite de {{limit, number}} páginas. Usa una parte más pequeña.',
  'bad-page-range': '“{{range}}” no es un intervalo de páginas. Escríbelos así: 1-3, 5, 8-.',
  'no-such-page_one': 'La página {{page}} no existe. Este PDF tiene {{count, number}} página.',
  'no-such-page_many': 'La página {{page}} no existe. Este PDF tiene {{count, number}} de páginas.',
  'no-such-page_other': 'La página {{page}} no existe. Este PDF tiene {{count, number}} páginas.',
  'page-damaged':
    'La página {{page}} de {{name}} está dañada. Usa otra copia del archivo u omite esa página.',
  'page-too-large':
    'La página {{page}} es demasiado grande para un JPEG con esta resolución. Elige una menor o PNG.',
  'links-dropped_one': '{{count, number}} enlace llevaba a una página de otra parte y se omitió.',
  'links-dropped_many': '{{count, number}} de enlaces llevaban a páginas de otras partes y se omitieron.',
  'links-dropped_other': '{{count, number}} enlaces llevaban a páginas de otras partes y se omitieron.',
  'signature-dropped':
    'Una firma digital solo vale para el archivo firmado, así que el nuevo PDF no la tiene.',
  'restrictions-dropped':
    'El nuevo PDF no tiene las restricciones de impresión, copia o edición del original.',
  'dynamic-form-dropped':
    'Este formulario (XFA) solo se ve en Adobe Reader y no está en el nuevo PDF. Imprímelo antes como PDF desde allí.',
  'already-compact': 'Este PDF no se pudo reducir con este ajuste, así que el resultado es una copia exacta.',
  'pdf-above-target':
    'Este PDF solo se puede reducir a {{size, bytes}}, más que tu límite. Divídelo para obtener archivos más pequeños.',
  'no-text-found':
    'No se encontró texto en estas páginas. Se pueden leer escaneos en inglés, alemán, francés y español.',
  'recognition-unsure_one':
    'Fue difícil leer la página {{pages}}, así que revisa su texto. Se pueden leer escaneos en inglés, alemán, francés y español.',
  'recognition-unsure_many':
    'Fue difícil leer las páginas {{pages}}, así que revisa su texto. Se pueden leer escaneos en inglés, alemán, francés y español.',
  'recognition-unsure_other':
    'Fue difícil leer las páginas {{pages}}, así que revisa su texto. Se pueden leer escaneos en inglés, alemán, francés y español.',
} as const;
