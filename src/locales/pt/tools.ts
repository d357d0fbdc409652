export const tools = {
  title: 'Ferramentas',
} as const;
