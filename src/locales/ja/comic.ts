export const comicProblems = {
  'no-pages': 'このコミックには画像がありません。',
  'pages-skipped_other':
    '画像の名前が付いた画像以外のファイル{{count, number}}個（例：「{{name}}」）をスキップしました。',
  'unreadable-picture':
    '「{{name}}」が破損しているか途中で切れているため、PDFを作成できませんでした。ダウンロードかコピーをやり直してください。',
};
