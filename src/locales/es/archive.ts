export const archiveProblems = {
  'archive-password': 'No se admiten archivos comprimidos con contraseña',
  'archive-method':
    'Este archivo está comprimido de una forma que la app no puede abrir. Pídelo en ZIP o en 7z estándar.',
  'archive-empty': 'Este archivo comprimido no contiene nada que un ZIP pueda guardar.',
  'missing-volume': 'Falta {{name}}. Elige a la vez todas las partes de este archivo comprimido.',
  'too-many-entries': 'Este archivo comprimido supera el límite de {{limit, number}} elementos.',
  'unpacked-too-large': 'Una vez descomprimido, este archivo supera el límite de {{limit, bytes}}.',
  'already-zip': 'Ya era un ZIP. Se comprobó y se volvió a comprimir de la forma estándar.',
  'entries-moved-inside_one': '“{{name}}” apuntaba fuera del archivo comprimido y se colocó dentro del ZIP.',
  'entries-moved-inside_many':
    '{{count, number}} de elementos, como “{{name}}”, apuntaban fuera del archivo comprimido y se colocaron dentro del ZIP.',
  'entries-moved-inside_other':
    '{{count, number}} elementos, como “{{name}}”, apuntaban fuera del archivo comprimido y se colocaron dentro del ZIP.',
  'entries-renamed_one': 'Dos elementos tenían el mismo nombre. Ahora uno se llama “{{name}}”.',
  'entries-renamed_many':
    '{{count, number}} de elementos tenían nombres ya en uso y se numeraron, como “{{name}}”.',
  'entries-renamed_other':
    '{{count, number}} elementos tenían nombres ya en uso y se numeraron, como “{{name}}”.',
  'links-left-out_one': 'El enlace “{{name}}” apunta fuera del archivo comprimido y se omitió.',
  'links-left-out_many':
    '{{count, number}} de enlaces, como “{{name}}”, apuntan fuera del archivo comprimido y se omitieron.',
  'links-left-out_other':
    '{{count, number}} enlaces, como “{{name}}”, apuntan fuera del archivo comprimido y se omitieron.',
  'devices-left-out_one':
    'Se omitió “{{name}}”: es un dispositivo o una tubería, y un ZIP no puede guardarlo.',
  'devices-left-out_many':
    'Se omitieron {{count, number}} de dispositivos o tuberías, como “{{name}}”: un ZIP no puede guardarlos.',
  'devices-left-out_other':
    'Se omitieron {{count, number}} dispositivos o tuberías, como “{{name}}”: un ZIP no puede guardarlos.',
} as const;
