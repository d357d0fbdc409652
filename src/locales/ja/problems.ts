export const problems = {
  'empty-file': 'このファイルは空です。',
  'unknown-format': 'この種類のファイルは変換できません。',
  truncated: 'この{{format}}ファイルは途中で切れています。ダウンロードかコピーをやり直してください。',
  damaged: 'この{{format}}ファイルは破損していて読み込めません。',
  'source-missing': '{{name}}は移動、変更、または削除されています。選択し直してください。',
  'file-too-large': 'このファイルは上限の{{limit, bytes}}を超えています。',
  'not-enough-memory': '約{{needed, bytes}}のメモリが必要ですが、この端末で使えるのは{{limit, bytes}}です。',
  'not-enough-space': '空き容量が足りません',
  'wrong-target': 'この種類のファイルは{{target}}に変換できません。',
  'cannot-read': 'この端末では{{format}}を読み込めません。',
  'cannot-write': 'この端末では{{format}}を書き出せません。',
  'no-webassembly':
    'WebAssemblyがオフです。ロックダウンモードがオンの場合は、「設定」でこのアプリを除外してください。',
  'bad-output':
    '結果が検査に通らなかったため（{{flaw}}）、保存しませんでした。元のファイルは変更されていません。',
  interrupted: '中断されました',
  'engine-stopped':
    '変換が停止しました。メモリ不足の可能性があります。ほかのアプリを終了して再試行してください。',
  unexpected: '問題が発生しました：{{detail}}',
};
