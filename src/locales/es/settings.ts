export const settings = {
  title: 'Ajustes',
  free: 'Plan gratuito',
  restoreHint: 'Si compraste Pro en otro teléfono o antes de reinstalar',
  restored: 'Pro restaurado',
  notRestored: 'Nada que restaurar',
  general: 'General',
  language: 'Idioma',
  phoneLanguage: 'El del teléfono',
  capabilitiesHint: 'Qué puede convertir este teléfono',
  currency: 'Divisas',
  storage: {
    title: 'Almacenamiento',
    none: 'Nada',
    results: {
      title: 'Archivos convertidos',
      clear: 'Eliminar archivos convertidos',
      question: '¿Eliminar todos los archivos convertidos?',
      consequence:
        'Se quitarán de la carpeta de la app ({{used}}) y no se puede deshacer. Lo que guardaste o compartiste en otro lugar se conserva.',
    },
    copies: {
      title: 'Copias de archivos elegidos',
      clear: 'Eliminar las copias',
      question: '¿Eliminar las copias ahora?',
      consequence:
        'Las copias ({{used}}) permiten repetir una conversión desde el historial y se borran solas a los dos días. Tus originales se conservan.',
    },
    confirm: 'Eliminar',
    historyHint: 'Tus archivos convertidos se conservan',
  },
  about: 'Información',
  rate: 'Valorar la app',
  feedback: {
    title: 'Enviar comentarios',
    hint: 'Con la versión y la compatibilidad de la app, sin nombres de archivos',
    subject: 'Comentarios sobre Offline Converter',
    noMail: 'No se encontró una app de correo',
    noMailAdvice: 'Escribe a {{address}} desde donde quieras y pega los datos de la app.',
    copy: 'Copiar los datos',
  },
  version: 'Versión {{version}}',
  privacy:
    'Sin cuenta ni análisis de uso. Los archivos, el historial y las recetas se quedan en este teléfono.',
} as const;

export const capabilities = {
  title: 'Compatibilidad',
  summary: '{{available, number}} de {{total, number}} conversiones funcionan en este teléfono',
  measuredAt:
    'Comprobado el {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'Probando una muestra de cada formato…',
  remeasure: 'Volver a comprobar',
  inputs: 'De',
  codecs: 'Con estos códecs',
  to: 'A {{target}}',
  pro: 'Pro',
  available: 'Disponible',
  unavailable: 'No disponible',
  measuring: 'Comprobando',
  typed: 'Unidades y números',
  units: 'Unidades y tallas',
  tools: 'Herramientas de números y datos',
  currency: 'Divisas, con los últimos tipos de cambio descargados',
} as const;

export const licences = {
  title: 'Licencias',
  open: 'Licencias de código abierto',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'El FFmpeg de esta app está bajo la GPL, porque su compilación incluye x264 y x265. Se distribuye sin modificar, en archivos propios, y la app solo usa sus componentes LGPL.',
  ffmpegRelease:
    'Antes de publicar una versión de código cerrado en una tienda, hay que sustituirlo por una compilación LGPL con estos componentes.',
  components: 'Componentes en uso',
  data: 'Datos',
  names: 'Los nombres de las divisas y las reglas de plural proceden de Unicode CLDR.',
  weights:
    'Los pesos de los ingredientes proceden de GNU units o se cotejaron con vanilla-cookbook. Las tallas siguen tablas publicadas.',
  software_one: '{{count, number}} paquete',
  software_many: '{{count, number}} de paquetes',
  software_other: '{{count, number}} paquetes',
  inside: 'Incluido en {{name}}',
} as const;
