export const textProblems = {
  'text-undecodable': 'UTF-8ではないため、文字を判別できません。UTF-8で保存して、選択し直してください。',
  'text-blank': 'このテキストには空白しかありません。',
  'glyphs-missing_other':
    'アプリのフォントにない{{count, number}}文字は、空の四角で表示されます。例：{{characters}}',
};
