export const archiveProblems = {
  'archive-password': 'パスワード付きのアーカイブには対応していません',
  'archive-method': 'このアーカイブの圧縮方式は展開できません。ZIPか標準の7zで送り直してもらってください。',
  'archive-empty': 'このアーカイブには、ZIPに入れられる項目がありません。',
  'missing-volume': '{{name}}がありません。分割されたファイルをすべて一緒に選択してください。',
  'too-many-entries': 'このアーカイブは上限の{{limit, number}}項目を超えています。',
  'unpacked-too-large': '展開後のサイズが上限の{{limit, bytes}}を超えています。',
  'already-zip': 'すでにZIPでした。検査して、標準の方式で圧縮し直しました。',
  'entries-moved-inside_other':
    'アーカイブの外を指す{{count, number}}項目（例：「{{name}}」）をZIPの中に配置しました。',
  'entries-renamed_other': '名前が重複する{{count, number}}項目に番号を付けました（例：「{{name}}」）。',
  'links-left-out_other': 'アーカイブの外を指すリンク{{count, number}}件（例：「{{name}}」）を除外しました。',
  'devices-left-out_other':
    'ZIPに入れられないデバイスやパイプ{{count, number}}件（例：「{{name}}」）を除外しました。',
};
