export const comicProblems = {
  'no-pages': '此漫画中没有图片。',
  'pages-skipped_other': '有 {{count, number}} 个文件（如“{{name}}”）以图片命名但并非图片，已跳过。',
  'unreadable-picture': '“{{name}}”已损坏或不完整，未能生成 PDF。请重新下载或复制。',
};
