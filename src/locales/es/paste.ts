export const paste = {
  tile: 'Pegar',
  title: 'Escribe o pega',
  empty: 'No hay nada que leer en el portapapeles.',
  field: 'Texto o número',
  tryOne: 'Por ejemplo',
  examples: {
    distance: '26 millas a km',
    height: '5 pies 11 pulgadas a cm',
    oven: '350F',
    money: '10 EUR a USD',
  },
  open: 'Convertir',
} as const;
