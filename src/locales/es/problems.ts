export const problems = {
  'empty-file': 'Este archivo está vacío.',
  'unknown-format': 'La app no puede convertir este tipo de archivo.',
  truncated: 'Este archivo {{format}} está incompleto. Vuelve a descargarlo o copiarlo.',
  damaged: 'Este archivo {{format}} está dañado y no se puede leer.',
  'source-missing': '{{name}} se movió, se modificó o se eliminó. Vuelve a elegirlo.',
  'file-too-large': 'Este archivo supera el límite de {{limit, bytes}}.',
  'not-enough-memory':
    'Hacen falta unos {{needed, bytes}} de memoria y este teléfono dispone de {{limit, bytes}}.',
  'not-enough-space': 'No hay espacio suficiente',
  'wrong-target': 'Este tipo de archivo no se puede convertir a {{target}}.',
  'cannot-read': 'Este teléfono no puede leer {{format}}.',
  'cannot-write': 'Este teléfono no puede crear {{format}}.',
  'no-webassembly':
    'WebAssembly está desactivado. Si usas el modo de aislamiento, excluye esta app en Ajustes.',
  'bad-output':
    'El resultado no superó la comprobación ({{flaw}}) y se descartó. Tu original no ha cambiado.',
  interrupted: 'Interrumpido',
  'engine-stopped':
    'El conversor se detuvo, quizá por falta de memoria. Cierra otras apps y vuelve a intentarlo.',
  unexpected: 'Algo salió mal: {{detail}}',
} as const;
