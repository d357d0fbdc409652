export const domains = {
  image: {
    name: '画像',
    kind: '{{label}}画像',
  },
  audio: {
    name: '音声',
    kind: '{{label}}音声',
  },
  video: {
    name: '動画',
    kind: '{{label}}動画',
  },
  comic: {
    name: 'コミック',
    kind: '{{label}}コミック',
  },
  archive: {
    name: 'アーカイブ',
    kind: '{{label}}アーカイブ',
  },
  pdf: {
    name: 'PDF',
    kind: '{{label}}書類',
  },
  text: {
    name: 'テキスト',
    kind: '標準テキスト',
  },
  data: {
    name: 'データ',
    kind: '{{label}}データ',
  },
};
