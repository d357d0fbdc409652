export const tools = {
  title: 'Outils',
} as const;
