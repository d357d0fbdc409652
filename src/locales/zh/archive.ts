export const archiveProblems = {
  'archive-password': '不支持有密码保护的压缩包',
  'archive-method': '无法解压这种压缩方式。请让对方提供 ZIP 或标准 7z 文件。',
  'archive-empty': '此压缩包中没有可放入 ZIP 的内容。',
  'missing-volume': '缺少 {{name}}。请同时选择此压缩包的所有分卷。',
  'too-many-entries': '此压缩包超出了 {{limit, number}} 个项目的上限。',
  'unpacked-too-large': '此压缩包解压后超出了 {{limit, bytes}} 的上限。',
  'already-zip': '此文件已是 ZIP，已检查并按标准方式重新打包。',
  'entries-moved-inside_other': '有 {{count, number}} 个项目（如“{{name}}”）指向压缩包之外，已放入 ZIP 内。',
  'entries-renamed_other': '有 {{count, number}} 个项目重名，已加上编号，如“{{name}}”。',
  'links-left-out_other': '有 {{count, number}} 个链接（如“{{name}}”）指向压缩包之外，已略去。',
  'devices-left-out_other': '有 {{count, number}} 个设备或管道文件（如“{{name}}”）无法放入 ZIP，已略去。',
};
