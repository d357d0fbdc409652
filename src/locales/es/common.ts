export const common = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  ok: 'Aceptar',
  tryAgain: 'Reintentar',
  working: 'En curso',
  failed: 'No ha funcionado',
  needsPro: 'Requiere Pro',
  copy: 'Copiar {{label}}',
  copied: 'Copiado',
  decrease: 'Reducir {{label}}',
  increase: 'Aumentar {{label}}',
  number: {
    invalid: 'Escribe un número, solo con cifras.',
    notWhole: 'Escribe un número entero.',
    ambiguous: 'Se puede leer de dos formas. Quita el separador de miles.',
    atLeast: 'Escribe {{min, number}} o más.',
    atMost: 'Escribe {{max, number}} o menos.',
  },
} as const;

export const shell = {
  failed: 'No se pudo abrir la app',
  failedAdvice: 'Ciérrala y vuelve a abrirla. Tus archivos no han cambiado.',
} as const;
