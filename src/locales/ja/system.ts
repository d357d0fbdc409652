export const system = {
  photosPermission: '選択した写真や動画を変換するために使用します。端末の外には出ません。',
  savePhotosPermission: '変換した写真や動画をライブラリに追加するために使用します。',
  openBench: '作業台を開く',
  convertUnits: '単位を変換',
  runRecipe: 'レシピを実行',
  amount: '数値と単位',
  amountQuestion: '何を変換しますか？例：5マイルをキロメートルに',
  recipe: 'レシピ',
  files: 'ファイル',
  sayOpenBench: '{{app}}で作業台を開く',
  sayConvertUnits: '{{app}}で単位を変換',
  sayRunRecipe: '{{app}}でレシピを実行',
  widgetName: 'レシピ',
  widgetDescription: '保存した変換をワンタップで開始します。',
  widgetUnopened: 'アプリを開くと、ここにレシピが表示されます。',
};

export const widget = {
  locked: 'このウィジェットはProの機能です。タップして入手できます。',
  empty: 'まだレシピはありません。タップして追加できます。',
};

export const share = {
  title: '変換',
  nothing: '変換するものがありません',
  nothingAdvice:
    '共有元のアプリからファイルが渡されませんでした。端末に保存してから、もう一度共有してください。',
  recipeHint: 'これらのファイルで実行します',
  stopQuestion: '変換を中止しますか？',
  stopConsequence: '完了したファイルは残ります。',
  stop: '中止して閉じる',
  keepConverting: '変換を続ける',
  savedLater: '次にアプリを開いたときに、結果がアプリのフォルダと履歴に移ります。',
  tooMuch: 'ほかのアプリの上で変換するには大きすぎます。',
  continueInApp: 'アプリで続ける',
  handedOver: 'Offline Converterを開いて続けてください',
  handedOverAdvice: 'ファイルと設定は作業台に2日間保管されます。',
  proInApp: 'Proはアプリ内で購入できます',
};

export const links = {
  invalid: 'このリンクは開けません',
  invalidAdvice: '入力ミスがないか確認するか、ショートカットを作り直してください。',
  unknownPhrase: '数値と単位が見つかりません',
  unknownPhraseAdvice: '「{{phrase}}」を読み取れませんでした。「5マイルをkmに」のように入力してください。',
  recipeGone: 'このレシピはもうありません',
  recipeGoneAdvice: 'ここと元のショートカットで、別のレシピを選択してください。',
  filesGone: 'これらのファイルはもうありません',
  filesGoneAdvice: 'ショートカットをもう一度実行するか、作業台でファイルを選択してください。',
};

export const shareProblems = {
  'needs-app': 'この変換はアプリ内でのみ行えます。「アプリで続ける」を選択してください。',
};
