export const common = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  ok: 'OK',
  tryAgain: '再試行',
  working: '処理中',
  failed: '実行できませんでした',
  needsPro: 'Proが必要',
  copy: '{{label}}をコピー',
  copied: 'コピーしました',
  decrease: '{{label}}を減らす',
  increase: '{{label}}を増やす',
  number: {
    invalid: '数字だけで入力してください。',
    notWhole: '整数を入力してください。',
    ambiguous: '2通りに解釈できます。桁区切りを省いてください。',
    atLeast: '{{min, number}}以上を入力してください。',
    atMost: '{{max, number}}以下を入力してください。',
  },
};

export const shell = {
  failed: 'アプリを起動できませんでした',
  failedAdvice: '終了してから開き直してください。ファイルは変更されていません。',
};
