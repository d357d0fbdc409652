export const system = {
  photosPermission: '用于转换你选择的照片和视频。它们只留在本机。',
  savePhotosPermission: '用于将转换后的照片和视频添加到图库。',
  openBench: '打开工作台',
  convertUnits: '换算单位',
  runRecipe: '运行方案',
  amount: '数值和单位',
  amountQuestion: '想换算什么？例如：5英里转公里。',
  recipe: '方案',
  files: '文件',
  sayOpenBench: '打开{{app}}的工作台',
  sayConvertUnits: '用{{app}}换算单位',
  sayRunRecipe: '用{{app}}运行方案',
  widgetName: '方案',
  widgetDescription: '轻点一下，即可开始已保存的转换。',
  widgetUnopened: '打开应用后，方案会显示在这里。',
};

export const widget = {
  locked: '此小组件是 Pro 功能。轻点以解锁。',
  empty: '还没有方案。轻点以添加。',
};

export const share = {
  title: '转换',
  nothing: '没有可转换的内容',
  nothingAdvice: '对方应用没有提供文件。请先保存到手机，再重新分享。',
  recipeHint: '对这些文件运行',
  stopQuestion: '停止转换？',
  stopConsequence: '已完成的文件会保留。',
  stop: '停止并关闭',
  keepConverting: '继续转换',
  savedLater: '下次打开应用时，结果会移入应用的文件夹和历史记录。',
  tooMuch: '内容过大，无法在其他应用中转换。',
  continueInApp: '在应用中继续',
  handedOver: '打开 Offline Converter 以继续',
  handedOverAdvice: '文件和设置会在工作台中保留两天。',
  proInApp: '请在应用内购买 Pro',
};

export const links = {
  invalid: '无法打开此链接',
  invalidAdvice: '请检查是否输入有误，或重新创建快捷指令。',
  unknownPhrase: '未找到数值和单位',
  unknownPhraseAdvice: '无法识别“{{phrase}}”。请试试“5英里转公里”这样的写法。',
  recipeGone: '此方案已不存在',
  recipeGoneAdvice: '请在这里另选一个，并更新对应的快捷指令。',
  filesGone: '这些文件已不存在',
  filesGoneAdvice: '请重新运行快捷指令，或在工作台选择文件。',
};

export const shareProblems = {
  'needs-app': '此操作只能在应用内进行。请选择“在应用中继续”。',
};
