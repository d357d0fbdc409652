export const paste = {
  tile: 'ペースト',
  title: '入力またはペースト',
  empty: 'クリップボードに読み取れる内容がありません。',
  field: 'テキストまたは数値',
  tryOne: '入力例',
  examples: {
    distance: '26マイルをkmに',
    height: '30坪は何平米',
    oven: '華氏350度',
    money: '100ドルを円に',
  },
  open: '変換',
};
