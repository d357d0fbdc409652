export const paywall = {
  title: '升级 Pro，解锁全部功能',
  promise: '一次付费，绝非订阅。',
  owned: '你已拥有 Pro',
  thanks: '感谢支持，这些功能永久归你所有。',
  benefits: {
    limits: {
      title: '没有限制',
      detail: '数量、时长、次数均不限',
    },
    documents: {
      title: '全部 PDF 工具',
      detail: '合并、拆分、旋转、压缩和识别扫描件',
    },
    extras: {
      title: '更多视频和图片功能',
      detail: 'GIF、截帧、调整尺寸，以及 AVIF（需手机支持）',
    },
    recipes: {
      title: '方案数量不限',
      detail: '附带主屏幕小组件',
    },
    ads: {
      title: '没有广告',
      detail: '无横幅，无弹窗',
    },
  },
  advertisement: '广告',
  buy: '购买 Pro',
  buyFor: '以 {{price}} 购买 Pro',
  restore: '恢复购买',
  continue: '继续',
  storeUnavailable: '商店不可用，请稍后再试',
  pending: '购买正在等待批准，通过后即解锁 Pro。',
  nothingToRestore: '此商店账户未购买 Pro。请确认登录的是购买时所用的账户。',
};

export const limits = {
  line: {
    images_other: '免费版：每次最多 {{count, number}} 张图片',
    audio: '今日音频转换剩余 {{left, number}}/{{limit, number}} 次',
    video: '今日视频转换剩余 {{left, number}}/{{limit, number}} 次',
    archive: '今日压缩包转换剩余 {{left, number}}/{{limit, number}} 次',
    videoLength: '每个最长 {{length}}',
    proOnly: '此转换需要 Pro',
  },
  proOnlyAdvice: '一次购买，永久解锁所有格式和工具。',
  imageBatch: '图片数量超出免费版上限',
  imageBatchAdvice_other: '免费版每次最多转换 {{count, number}} 张图片，Pro 不限数量。',
  noneLeft: '已达今日上限',
  fewLeft_other: '今日仅剩 {{count, number}} 次转换',
  dailyAdvice: {
    audio: '免费版每天可转换音频 {{limit, number}} 次，零点重置。Pro 不限次数。',
    video: '免费版每天可转换视频 {{limit, number}} 次，零点重置。Pro 不限次数。',
    archive: '免费版每天可转换压缩包 {{limit, number}} 次，零点重置。Pro 不限次数。',
  },
  videoLength: '视频时长超出免费版上限',
  videoLengthAdvice: '请修剪到 {{length}} 以内，或升级 Pro，时长不限。',
  goPro: '升级 Pro',
  notNow: '以后再说',
};
