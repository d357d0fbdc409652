export const settings = {
  title: '設定',
  free: '無料版',
  restoreHint: '別の端末や再インストール前にProを購入した場合',
  restored: 'Proを復元しました',
  notRestored: '復元できる購入はありません',
  general: '一般',
  language: '言語',
  phoneLanguage: '端末の設定に合わせる',
  capabilitiesHint: 'この端末で変換できるもの',
  currency: '通貨',
  storage: {
    title: 'ストレージ',
    none: 'なし',
    results: {
      title: '変換したファイル',
      clear: '変換したファイルを削除',
      question: '変換したファイルをすべて削除しますか？',
      consequence:
        'アプリのフォルダから削除します（{{used}}）。この操作は取り消せません。ほかの場所に保存や共有をしたものは残ります。',
    },
    copies: {
      title: '選択したファイルのコピー',
      clear: 'コピーを削除',
      question: 'コピーを今すぐ削除しますか？',
      consequence:
        'コピー（{{used}}）は履歴からの再変換に使われ、2日後に自動で削除されます。元のファイルは残ります。',
    },
    confirm: '削除',
    historyHint: '変換したファイルは残ります',
  },
  about: 'このアプリについて',
  rate: 'アプリを評価',
  feedback: {
    title: 'フィードバックを送信',
    hint: 'バージョンと対応状況を添付します。ファイル名は含みません',
    subject: 'Offline Converterへのフィードバック',
    noMail: 'メールアプリが見つかりません',
    noMailAdvice: 'アプリの情報をペーストして、{{address}}までお送りください。',
    copy: '情報をコピー',
  },
  version: 'バージョン{{version}}',
  privacy: 'アカウントも利用状況の収集もありません。ファイル、履歴、レシピはこの端末内にとどまります。',
};

export const capabilities = {
  title: '対応状況',
  summary: 'この端末では{{total, number}}種類中{{available, number}}種類の変換を使えます',
  measuredAt:
    '測定日時：{{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: '各形式を小さなサンプルで確認中…',
  remeasure: '再測定',
  inputs: '変換元',
  codecs: '対応コーデック',
  to: '{{target}}へ',
  pro: 'Pro',
  available: '利用可能',
  unavailable: '利用不可',
  measuring: '測定中',
  typed: '単位と数値',
  units: '単位とサイズ',
  tools: '数値とデータのツール',
  currency: '通貨（最後に取得したレートを使用）',
};

export const licences = {
  title: 'ライセンス',
  open: 'オープンソースライセンス',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'このアプリのFFmpegは、ビルドにx264とx265を含むためGPLが適用されます。改変せず独立したファイルとして同梱しており、アプリが使うのはLGPLのコンポーネントだけです。',
  ffmpegRelease:
    'クローズドソースでストアに公開するには、先にこれらのコンポーネントを含むLGPLビルドに差し替える必要があります。',
  components: '使用中のコンポーネント',
  data: 'データ',
  names: '通貨名と複数形の規則はUnicode CLDRに基づきます。',
  weights:
    '食材の重さはGNU unitsに基づくか、vanilla-cookbookと照合したものです。サイズは公開されている対応表に従っています。',
  software_other: '{{count, number}}個のパッケージ',
  inside: '{{name}}に同梱',
};
