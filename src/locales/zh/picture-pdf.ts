export const picturePdf = {
  presetHints: {
    small: '图片适合手机屏幕',
    medium: '图片适合各种屏幕',
    high: '图片适合打印',
  },
  pageSize: '页面大小',
  fit: '适合图片',
  a4: 'A4',
  letter: 'Letter',
  fitHint: '每页的形状与其图片一致。',
  paperHint: '图片居中放置，页面方向随图片调整，不会裁切。',
  order: '页面顺序',
};

export const reorder = {
  hint: '按住并拖动，或轻点后使用箭头。',
  place: '{{name}}，第 {{place, number}} 个，共 {{total, number}} 个',
  earlier: '前移',
  later: '后移',
  sortByName: '按名称排序',
};
