export const paste = {
  tile: 'Colar',
  title: 'Digite ou cole',
  empty: 'Não há nada para ler na área de transferência.',
  field: 'Texto ou número',
  tryOne: 'Por exemplo',
  examples: {
    distance: '26 milhas em km',
    height: '5 pés 11 polegadas em cm',
    oven: '350F',
    money: '10 USD em BRL',
  },
  open: 'Converter',
} as const;
