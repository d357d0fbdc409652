export const common = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  done: '完成',
  ok: '好',
  tryAgain: '重试',
  working: '正在处理',
  failed: '操作未成功',
  needsPro: '需要 Pro',
  copy: '复制{{label}}',
  copied: '已复制',
  decrease: '减小{{label}}',
  increase: '增大{{label}}',
  number: {
    invalid: '请只输入数字。',
    notWhole: '请输入整数。',
    ambiguous: '此数有两种读法。请去掉千位分隔符。',
    atLeast: '请输入不小于 {{min, number}} 的数。',
    atMost: '请输入不大于 {{max, number}} 的数。',
  },
};

export const shell = {
  failed: '应用无法打开',
  failedAdvice: '请关闭后重新打开。你的文件没有改动。',
};
