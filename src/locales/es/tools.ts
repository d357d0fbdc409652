export const tools = {
  title: 'Utilidades',
} as const;
