export const paste = {
  tile: 'Coller',
  title: 'Saisir ou coller',
  empty: 'Il n’y a rien à lire dans le presse-papiers.',
  field: 'Texte ou nombre',
  tryOne: 'Par exemple',
  examples: {
    distance: '26 miles en km',
    height: '5 pieds 11 pouces en cm',
    oven: '350F',
    money: '10 EUR en USD',
  },
  open: 'Convertir',
} as const;
