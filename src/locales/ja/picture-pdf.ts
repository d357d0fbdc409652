export const picturePdf = {
  presetHints: {
    small: '画像はスマートフォンの画面向け',
    medium: '画像はあらゆる画面向け',
    high: '画像は印刷向け',
  },
  pageSize: 'ページサイズ',
  fit: '自動',
  a4: 'A4',
  letter: 'レター',
  fitHint: '各ページを画像の形に合わせます。',
  paperHint: '画像に合う向きのページの中央に配置します。切れることはありません。',
  order: 'ページの順序',
};

export const reorder = {
  hint: '長押ししてドラッグするか、タップして矢印で移動します。',
  place: '{{name}}、{{total, number}}個中{{place, number}}番目',
  earlier: '前へ移動',
  later: '後ろへ移動',
  sortByName: '名前順に並べる',
};
