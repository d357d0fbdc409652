export const audio = {
  bitrate: 'ビットレート',
  sampleRate: 'サンプルレート',
  kbps: '{{kbps, number}} kbps',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: '自動',
  original: 'オリジナル',
  choiceWithValue: '{{choice}}（{{value}}）',
  play: '再生',
  playEnding: '最後の数秒を再生',
  stop: '停止',
};

export const trim = {
  title: 'トリミング',
  start: '開始',
  end: '終了',
  startHandle: '開始ハンドル',
  endHandle: '終了ハンドル',
  whole: '全体（{{length}}）',
  keeps: '{{length}}のうち{{kept}}を残します',
  everyFile: 'すべてのファイルに同じ時間を適用',
  reset: '全体を残す',
  badTime: '1:30や90.5のように入力してください。',
};

export const audioProblems = {
  'trim-outside': '開始位置がファイルの終わり（{{length}}）より後です。もっと前を選択してください。',
  'trim-reversed': '終了位置は開始位置より後にしてください。',
  'no-decoder': 'この端末では{{codec}}をデコードできません',
  'no-sound': 'このファイルには変換できる音声がありません。',
  'sound-protected': 'この音声はコピー保護されているため、入手元のアプリでしか再生できません。',
  'too-many-channels': '{{channels}}チャンネルの音声は{{format}}にできません。WAVかAIFFを選択してください。',
  'sound-too-long':
    '{{format}}の上限の{{limit, bytes}}を超えます。FLACを選択するか、トリミングしてください。',
  'sound-cut-short':
    'この{{format}}ファイルは途中で切れているため、音声は{{length}}だけです。できればコピーかダウンロードをやり直してください。',
  'sound-damaged':
    'この{{format}}ファイルは一部が破損または欠落しているため、音が飛んだり途中で終わったりすることがあります。できればコピーかダウンロードをやり直してください。',
  'sound-track-skipped': 'この端末でデコードできない{{codec}}の音声トラックを除外しました。',
  'sound-only': 'このファイルに含まれる映像は除外しました。',
  'bitrate-adjusted':
    '{{format}}ではこの音声を{{wanted, number}} kbpsにできないため、{{used, number}} kbpsにしました。',
  'sample-rate-adjusted':
    '{{format}}ではこの音声を{{wanted, number}} kHzにできないため、{{used, number}} kHzにしました。',
  'depth-reduced':
    '{{format}}に合わせて{{from}}ビットの音声を{{to}}ビットに丸めました。WAVとAIFFなら全ビットを保持できます。',
  'mixed-to-stereo': '{{channels}}チャンネルを、{{format}}の上限であるステレオにミックスしました。',
  'speakers-changed':
    '全チャンネルを残しましたが、{{format}}では一部が別のスピーカーから出ます。FLACなら配置を保持できます。',
  'tags-dropped': '次のタグは{{format}}に保存できませんでした：{{names}}',
  'covers-dropped_other': 'カバー画像{{count}}枚を{{format}}に保存できませんでした。',
  'sound-chapters-dropped': 'チャプターは{{format}}に保存できませんでした。',
};
