export const domains = {
  image: {
    name: '图片',
    kind: '{{label}} 图片',
  },
  audio: {
    name: '音频',
    kind: '{{label}} 音频',
  },
  video: {
    name: '视频',
    kind: '{{label}} 视频',
  },
  comic: {
    name: '漫画',
    kind: '{{label}} 漫画',
  },
  archive: {
    name: '压缩包',
    kind: '{{label}} 压缩包',
  },
  pdf: {
    name: 'PDF',
    kind: '{{label}} 文档',
  },
  text: {
    name: '文本',
    kind: '纯文本',
  },
  data: {
    name: '数据',
    kind: '{{label}} 数据',
  },
};
