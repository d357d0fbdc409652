export const paywall = {
  title: 'Proですべての機能を',
  promise: '買い切りです。サブスクリプションではありません。',
  owned: 'Proをご利用中です',
  thanks: 'ありがとうございます。すべての機能をずっと使えます。',
  benefits: {
    limits: {
      title: '制限なし',
      detail: '個数も長さも回数も無制限',
    },
    documents: {
      title: 'すべてのPDFツール',
      detail: '結合、分割、回転、圧縮、スキャンの読み取り',
    },
    extras: {
      title: '動画と画像の追加機能',
      detail: 'GIF、フレーム保存、サイズ変更、AVIF（対応端末のみ）',
    },
    recipes: {
      title: 'レシピ数が無制限',
      detail: 'ホーム画面のウィジェット付き',
    },
    ads: {
      title: '広告なし',
      detail: 'バナーもポップアップもなし',
    },
  },
  advertisement: '広告',
  buy: 'Proを購入',
  buyFor: 'Proを{{price}}で購入',
  restore: '購入を復元',
  continue: '続ける',
  storeUnavailable: 'ストアを利用できません。後でお試しください',
  pending: '購入は承認待ちです。承認されるとすぐにProを使えます。',
  nothingToRestore:
    'このストアアカウントではProを購入していません。購入したアカウントでサインインしているか確認してください。',
};

export const limits = {
  line: {
    images_other: '無料版：画像は一度に{{count, number}}枚まで',
    audio: '今日の音声変換：残り{{left, number}}/{{limit, number}}回',
    video: '今日の動画変換：残り{{left, number}}/{{limit, number}}回',
    archive: '今日のアーカイブ変換：残り{{left, number}}/{{limit, number}}回',
    videoLength: '1本{{length}}まで',
    proOnly: 'この変換にはProが必要です',
  },
  proOnlyAdvice: '一度の購入で、すべての形式とツールをずっと使えます。',
  imageBatch: '無料版の枚数制限を超えています',
  imageBatchAdvice_other: '無料版では一度に{{count, number}}枚まで変換できます。Proなら無制限です。',
  noneLeft: '今日の上限に達しました',
  fewLeft_other: '今日の変換は残り{{count, number}}回です',
  dailyAdvice: {
    audio: '無料版の音声変換は1日{{limit, number}}回までで、午前0時にリセットされます。Proなら無制限です。',
    video: '無料版の動画変換は1日{{limit, number}}回までで、午前0時にリセットされます。Proなら無制限です。',
    archive:
      '無料版のアーカイブ変換は1日{{limit, number}}回までで、午前0時にリセットされます。Proなら無制限です。',
  },
  videoLength: '無料版で変換できる長さを超えています',
  videoLengthAdvice: '{{length}}以内にトリミングしてください。Proなら長さは無制限です。',
  goPro: 'Proにする',
  notNow: '今はしない',
};
