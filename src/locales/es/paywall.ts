export const paywall = {
  title: 'Desbloquéalo todo con Pro',
  promise: 'Un solo pago. Sin suscripción.',
  owned: 'Ya tienes Pro',
  thanks: 'Gracias. Todo esto es tuyo para siempre.',
  benefits: {
    limits: { title: 'Sin límites', detail: 'Cualquier cantidad y duración, las veces que quieras' },
    documents: { title: 'Todas las herramientas PDF', detail: 'Une, divide, gira, comprime y lee escaneos' },
    extras: {
      title: 'Extras de vídeo e imagen',
      detail: 'GIF, fotogramas, cambio de tamaño y AVIF en teléfonos compatibles',
    },
    recipes: { title: 'Recetas ilimitadas', detail: 'Con un widget para tu pantalla de inicio' },
    ads: { title: 'Sin anuncios', detail: 'Ni banners ni ventanas emergentes' },
  },
  advertisement: 'Publicidad',
  buy: 'Comprar Pro',
  buyFor: 'Comprar Pro por {{price}}',
  restore: 'Restaurar compra',
  continue: 'Continuar',
  storeUnavailable: 'Tienda no disponible, prueba más tarde',
  pending: 'Tu compra está pendiente de aprobación. Pro se desbloqueará en cuanto se complete.',
  nothingToRestore:
    'Esta cuenta de la tienda no ha comprado Pro. Comprueba que has iniciado sesión con la que lo compró.',
} as const;

export const limits = {
  line: {
    images_one: 'Gratis: hasta {{count, number}} imagen a la vez',
    images_many: 'Gratis: hasta {{count, number}} de imágenes a la vez',
    images_other: 'Gratis: hasta {{count, number}} imágenes a la vez',
    audio: 'Conversiones de audio restantes hoy: {{left, number}} de {{limit, number}}',
    video: 'Conversiones de vídeo restantes hoy: {{left, number}} de {{limit, number}}',
    archive: 'Conversiones de comprimidos restantes hoy: {{left, number}} de {{limit, number}}',
    videoLength: 'hasta {{length}} cada una',
    proOnly: 'Esta conversión requiere Pro',
  },
  proOnlyAdvice: 'Una sola compra desbloquea todos los formatos y herramientas, para siempre.',
  imageBatch: 'Demasiadas imágenes para el plan gratuito',
  imageBatchAdvice_one: 'El plan gratuito convierte {{count, number}} imagen a la vez. Pro, las que quieras.',
  imageBatchAdvice_many:
    'El plan gratuito convierte hasta {{count, number}} de imágenes a la vez. Pro, las que quieras.',
  imageBatchAdvice_other:
    'El plan gratuito convierte hasta {{count, number}} imágenes a la vez. Pro, las que quieras.',
  noneLeft: 'Has llegado al límite de hoy',
  fewLeft_one: 'Hoy solo queda {{count, number}} conversión',
  fewLeft_many: 'Hoy solo quedan {{count, number}} de conversiones',
  fewLeft_other: 'Hoy solo quedan {{count, number}} conversiones',
  dailyAdvice: {
    audio:
      'El plan gratuito incluye {{limit, number}} conversiones de audio al día y se renueva a medianoche. Pro no tiene límite.',
    video:
      'El plan gratuito incluye {{limit, number}} conversiones de vídeo al día y se renueva a medianoche. Pro no tiene límite.',
    archive:
      'El plan gratuito incluye {{limit, number}} conversiones de archivos comprimidos al día y se renueva a medianoche. Pro no tiene límite.',
  },
  videoLength: 'Vídeo demasiado largo para el plan gratuito',
  videoLengthAdvice: 'Recórtalo a {{length}} o menos, o pásate a Pro para cualquier duración.',
  goPro: 'Obtener Pro',
  notNow: 'Ahora no',
} as const;
