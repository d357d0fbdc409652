export const tools = {
  title: '工具',
};
