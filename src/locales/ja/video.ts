export const video = {
  expected: '約{{bytes, bytes}}',
  size: 'サイズ',
  originalSize: 'オリジナル',
  automaticSize: '自動',
  longSide: '{{side}} pxまで',
  wide: '幅{{width}} px',
  customSize: 'カスタム',
  mute: '消音',
  muteHint: '音声をすべて除外します',
  frameRate: 'フレームレート',
  framesPerSecond: '{{rate, number}} fps',
  frames: '保存するフレーム',
  oneFrame: '1枚',
  manyFrames: '連続',
  frameAt: 'フレームの時間',
  position: '位置',
  chosenFrame: '{{time}}のフレーム',
  every: 'フレームの間隔',
  everyMissing: '秒数を入力してください。',
  seconds: '秒',
  pictures_other: '{{count, number}}枚',
};

export const videoProblems = {
  'cannot-compress':
    'この端末では、この動画をこれ以上小さくできません。そのまま変換するには「圧縮」をオフにしてください。',
  'cannot-encode-size':
    'この端末では{{width}} × {{height}}の動画をエンコードできません。「圧縮」の設定か別のサイズを選択してください。',
  'frame-outside':
    'この動画の長さは{{seconds, number(maximumFractionDigits: 1)}}秒です。もっと前のフレームを選択してください。',
  'too-many-frames':
    '{{frames, number}}枚になり、上限の{{limit, number}}枚を超えます。トリミングするか、間隔を広げてください。',
  'gif-too-long':
    'このサイズとフレームレートでは、GIFは{{seconds, number}}秒までです。トリミングするか、どちらかを下げてください。',
  'video-already-small': 'この端末ではこれ以上小さくできないため、画質は変更していません。',
  'video-over-size':
    '最小でも{{bytes, bytes}}になり、{{limit, bytes}}を超えます。トリミングか消音でさらに小さくできます。',
  'video-partly-damaged':
    'この動画は一部が破損しているため、映像が飛んだり乱れたりすることがあります。元の動画を削除する前に確認してください。',
  'video-transparency-left-out': '動画の透明情報を除外したため、透明だった部分は不透明になりました。',
  'mixed-to-surround': 'どの端末でも再生できるように、{{channels}}チャンネルの音声を5.1にミックスしました。',
  'hdr-flattened': 'HDRを標準レンジにしたため、ハイライトの明るさが下がります。',
  'dolby-vision-left-out': 'HDRのままですが、Dolby Visionのレイヤーは含まれません。',
  'subtitles-left-out_other': '字幕トラック{{count, number}}本を除外しました。',
  'picture-tracks-left-out_other': '追加の映像トラック{{count, number}}本を除外しました。',
  'data-tracks-left-out_other':
    '位置情報を含むことがあるカメラデータのトラック{{count, number}}本を除外しました。',
  'attachments-left-out_other': 'カバー画像やフォントなどの添付ファイル{{count, number}}個を除外しました。',
  'video-chapters-left-out_other': 'チャプターマーク{{count, number}}個を除外しました。',
};
