export const audio = {
  bitrate: '比特率',
  sampleRate: '采样率',
  kbps: '{{kbps, number}} kbps',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: '自动',
  original: '原始',
  choiceWithValue: '{{choice}}（{{value}}）',
  play: '播放',
  playEnding: '播放最后几秒',
  stop: '停止',
};

export const trim = {
  title: '修剪',
  start: '开始',
  end: '结束',
  startHandle: '起点滑块',
  endHandle: '终点滑块',
  whole: '完整时长 {{length}}',
  keeps: '保留 {{kept}}，共 {{length}}',
  everyFile: '所有文件使用相同的起止时间',
  reset: '保留完整时长',
  badTime: '请输入时间，如 1:30 或 90.5。',
};

export const audioProblems = {
  'trim-outside': '修剪起点晚于文件结尾（{{length}}）。请选择更早的起点。',
  'trim-reversed': '修剪的终点必须晚于起点。',
  'no-decoder': '本机无法解码 {{codec}}',
  'no-sound': '此文件没有可转换的声音。',
  'sound-protected': '此音频有复制保护，只能在其来源应用中播放。',
  'too-many-channels': '{{channels}} 声道的音频无法转为 {{format}}。请选择 WAV 或 AIFF。',
  'sound-too-long': '结果将超出 {{format}} 的 {{limit, bytes}} 上限。请选择 FLAC，或修剪音频。',
  'sound-cut-short': '此 {{format}} 文件不完整，结果只有 {{length}} 的声音。如有可能，请重新复制或下载。',
  'sound-damaged': '此 {{format}} 文件部分损坏或缺失，结果可能跳音或提前结束。如有可能，请重新复制或下载。',
  'sound-track-skipped': '本机无法解码一条 {{codec}} 音轨，已将其略去。',
  'sound-only': '此文件还包含视频，已略去。',
  'bitrate-adjusted': '{{format}} 无法以 {{wanted, number}} kbps 保存此音频，已改用 {{used, number}} kbps。',
  'sample-rate-adjusted':
    '{{format}} 无法以 {{wanted, number}} kHz 保存此音频，已改用 {{used, number}} kHz。',
  'depth-reduced': '为适应 {{format}}，{{from}} 位音频已降为 {{to}} 位。WAV 和 AIFF 可保留完整位深。',
  'mixed-to-stereo': '{{format}} 最多支持立体声，已将 {{channels}} 个声道混为立体声。',
  'speakers-changed': '所有声道均已保留，但 {{format}} 会把部分声道送往其他扬声器。FLAC 可保留声道布局。',
  'tags-dropped': '以下标签无法保留在 {{format}} 中：{{names}}。',
  'covers-dropped_other': '有 {{count}} 张封面图片无法保留在 {{format}} 中。',
  'sound-chapters-dropped': '章节无法保留在 {{format}} 中。',
};
