export const tools = {
  title: 'الأدوات',
};
