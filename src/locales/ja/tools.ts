export const tools = {
  title: 'ツール',
};
