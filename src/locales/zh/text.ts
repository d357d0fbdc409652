export const textProblems = {
  'text-undecodable': '此文本不是 UTF-8 编码，无法辨认。请另存为 UTF-8 后重新选择。',
  'text-blank': '此文本只有空格。',
  'glyphs-missing_other': '应用的字体缺少 {{count, number}} 个字符，会显示为空方框，如：{{characters}}',
};
