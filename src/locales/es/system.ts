export const system = {
  photosPermission: 'Para convertir las fotos y los vídeos que elijas. No salen de este teléfono.',
  savePhotosPermission: 'Para añadir las fotos y los vídeos convertidos a tu fototeca.',
  openBench: 'Abrir el Taller',
  convertUnits: 'Convertir unidades',
  runRecipe: 'Usar una receta',
  amount: 'Cantidad y unidades',
  amountQuestion: '¿Qué quieres convertir? Por ejemplo, 5 millas a km.',
  recipe: 'Receta',
  files: 'Archivos',
  sayOpenBench: 'Abre el Taller en {{app}}',
  sayConvertUnits: 'Convierte unidades con {{app}}',
  sayRunRecipe: 'Usa una receta en {{app}}',
  widgetName: 'Recetas',
  widgetDescription: 'Inicia una conversión guardada con un toque.',
  widgetUnopened: 'Abre la app para ver aquí tus recetas.',
} as const;

export const widget = {
  locked: 'Este widget es parte de Pro. Toca para desbloquearlo.',
  empty: 'Aún no hay recetas. Toca para añadir una.',
} as const;

export const share = {
  title: 'Convertir',
  nothing: 'Nada que convertir',
  nothingAdvice:
    'La otra app no entregó ningún archivo. Guárdalo primero en el teléfono y vuelve a compartirlo.',
  recipeHint: 'La aplica a estos archivos',
  stopQuestion: '¿Detener la conversión?',
  stopConsequence: 'Los archivos ya terminados se conservan.',
  stop: 'Detener y cerrar',
  keepConverting: 'Seguir convirtiendo',
  savedLater: 'Los resultados pasarán a la carpeta de la app y al historial la próxima vez que la abras.',
  tooMuch: 'Es demasiado para convertirlo desde otra app.',
  continueInApp: 'Continuar en la app',
  handedOver: 'Abre Offline Converter para continuar',
  handedOverAdvice: 'Tus archivos y ajustes te esperarán en el Taller durante dos días.',
  proInApp: 'Pro se compra en la app',
} as const;

export const links = {
  invalid: 'No se puede abrir este enlace',
  invalidAdvice: 'Comprueba que esté bien escrito o vuelve a crear el atajo.',
  unknownPhrase: 'No se encontró una cantidad con unidad',
  unknownPhraseAdvice: 'No se entendió “{{phrase}}”. Prueba algo como “5 millas a km”.',
  recipeGone: 'Esta receta ya no existe',
  recipeGoneAdvice: 'Elige otra aquí y en el atajo que has usado.',
  filesGone: 'Estos archivos ya no están',
  filesGoneAdvice: 'Vuelve a ejecutar el atajo o elige los archivos en el Taller.',
} as const;

export const shareProblems = {
  'needs-app': 'Esto solo funciona en la propia app. Elige “Continuar en la app”.',
} as const;
