export const picturePdf = {
  presetHints: {
    small: 'Imágenes aptas para un teléfono',
    medium: 'Imágenes aptas para cualquier pantalla',
    high: 'Imágenes aptas para imprimir',
  },
  pageSize: 'Tamaño de página',
  fit: 'Ajustar',
  a4: 'A4',
  letter: 'Carta',
  fitHint: 'Cada página toma la forma de su imagen.',
  paperHint: 'Cada imagen se centra en una página con la orientación adecuada. No se corta nada.',
  order: 'Orden de las páginas',
} as const;

export const reorder = {
  hint: 'Mantén pulsado y arrastra, o toca y usa las flechas.',
  place: '{{name}}, {{place, number}} de {{total, number}}',
  earlier: 'Mover antes',
  later: 'Mover después',
  sortByName: 'Ordenar por nombre',
} as const;
