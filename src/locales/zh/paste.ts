export const paste = {
  tile: '粘贴',
  title: '输入或粘贴',
  empty: '剪贴板中没有可读取的内容。',
  field: '文本或数值',
  tryOne: '例如',
  examples: {
    distance: '26英里转公里',
    height: '3斤是多少克',
    oven: '350华氏度',
    money: '100美元换人民币',
  },
  open: '转换',
};
