export const data = {
  readNumbers: 'CSVの数値を認識',
  readNumbersHint: '42やtrueは引用符なしに、007はテキストのままにします。',
};

export const dataProblems = {
  'not-utf8':
    'UTF-8ではないため、文字化けするおそれがあります。UTF-8（Excelでは「CSV UTF-8」）で保存して、選択し直してください。',
  'data-empty': '変換できるデータがありません。',
  'data-too-deep': '{{line}}行目：入れ子が上限の{{limit, number}}階層を超えています。',
  'data-result-too-large': '結果が上限の{{limit, bytes}}を超えます。小さく分けて変換してください。',
  'data-unclosed': '{{line}}行目：引用符か括弧が閉じていません。閉じるか、全文をコピーし直してください。',
  'data-comments': 'コメントを除外しました（最初は{{line}}行目）。',
  'data-documents': '{{documents, number}}個のドキュメントを1つのリストにまとめました。',
  'data-renamed':
    '値が失われないよう、重複する名前に番号を付けました。もう1つの「{{name}}」は「{{renamed}}」になりました。',
  'csv-after-quote':
    '{{line}}行目：閉じ引用符の後にセルが続いています。セル内の引用符は2つ重ねてください（""）。',
  'csv-title': '表は{{line}}行目から始まります。その上の「{{title}}」などは除外しました。',
  'csv-second-header':
    '{{line}}行目は別の表の見出しのようです。その場合は、上の行を削除するか、表ごとに変換してください。',
  'csv-no-header':
    'この表には見出しがないため、{{line}}行目を最初のデータとしました。列名は「{{name}}」からの連番です。',
  'csv-odd-header':
    '{{line}}行目を見出しとしましたが、「{{header}}」はデータのようです。その場合は、上に列名の行を追加してください。',
  'csv-spaces': '列をそろえるためだけの空白を除外しました。',
  'csv-unnamed': '{{line}}行目：{{column}}列目は見出しに名前がないため、「{{name}}」としました。',
  'csv-short-row':
    '見出しよりセルが少ない行があります（最初は{{line}}行目）。それらの行には末尾の列がありません。',
  'csv-no-rows': '見出し「{{header}}」の下に行がないため、結果は空のリストです。',
  'csv-nested':
    'CSVには入れ子がありません。入れ子の値は「address.city」のような列に、リストは1つのセル内のJSONテキストになります。',
  'csv-nulls': 'CSVにはnullがありません。nullと欠けている値は空のセルにしました。',
  'csv-formula':
    '表計算ソフトが数式として実行する「{{text}}」などのテキストには、先頭にアポストロフィを付けました。',
  'csv-lookalike':
    'CSVには型がありません。「{{text}}」などは引用符で囲みましたが、表計算ソフトではテキストとして扱われないことがあります。',
  'csv-broken-text': 'CSVに保存できない不完全な文字があり、「�」に置き換えました。',
  'json-unexpected':
    '{{line}}行目：JSONではここに「{{found}}」を置けません。カンマ、引用符、括弧を確認してください。',
  'json-bad-text':
    '{{line}}行目：引用符内に、エスケープされていないタブ、制御文字、またはバックスラッシュがあります。',
  'yaml-syntax': '{{line}}行目：正しいYAMLではありません。インデント、コロン、引用符を確認してください。',
  'yaml-tab': '{{line}}行目のインデントがタブです。YAMLではスペースを使います。',
  'yaml-no-break-space':
    '{{line}}行目に、Webページの文章によくあるノーブレークスペースがあります。通常のスペースに置き換えてください。',
  'yaml-duplicate':
    '{{line}}行目：キー「{{name}}」が重複しています。片方の名前を変更するか削除してください。',
  'yaml-alias': '{{line}}行目：「*{{name}}」の参照先が、これより上で定義されていません。',
  'yaml-aliases': '{{line}}行目：エイリアスを展開すると上限の{{limit, bytes}}を超えます。',
  'yaml-kept-as-text':
    '数値にすると変わってしまう値はテキストのままにしました（例：{{line}}行目の「{{text}}」）。',
  'yaml-respelled': '一部の数値を10進表記にしました。{{line}}行目の「{{text}}」は{{number}}になりました。',
  'yaml-key': 'テキスト以外のキーをテキストにしました（例：{{line}}行目の「{{name}}」）。',
  'yaml-tag': '{{line}}行目の「{{tag}}」などのタグを除外しました。値は残しています。',
};
