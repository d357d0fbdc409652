export const paste = {
  tile: 'Einfügen',
  title: 'Eingeben oder einfügen',
  empty: 'Die Zwischenablage enthält nichts Lesbares.',
  field: 'Text oder Zahl',
  tryOne: 'Zum Beispiel',
  examples: {
    distance: '26 Meilen in km',
    height: '5 Fuß 11 Zoll in cm',
    oven: '350F',
    money: '10 EUR in USD',
  },
  open: 'Konvertieren',
} as const;
