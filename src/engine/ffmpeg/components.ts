/** What a replacement core must have, by the names that FFmpeg's `configure` takes. */
// prettier-ignore
export const COMPONENTS = {
  protocol: ['file'],
  demuxer: [
    'aac', 'aiff', 'amr', 'avi', 'ffmetadata', 'flac', 'flv', 'image_jpeg_pipe', 'image_png_pipe',
    'matroska', 'mov', 'mp3', 'ogg', 'pcm_*', 'wav',
  ],
  muxer: [
    'adts', 'aiff', 'amr', 'data', 'flac', 'ipod', 'mov', 'mp3', 'null', 'ogg', 'opus', 'pcm_*', 'wav',
  ],
  decoder: [
    'aac', 'ac3', 'adpcm_*', 'alac', 'amrnb', 'amrwb', 'dca', 'dvvideo', 'eac3', 'flac', 'flv', 'gsm_ms',
    'h263', 'h264', 'hevc', 'mjpeg', 'mp2', 'mp3float', 'mpeg1video', 'mpeg2video', 'mpeg4', 'msmpeg4v3',
    'nellymoser', 'opus', 'pcm_*', 'png', 'prores', 'rawvideo', 'speex', 'theora', 'vorbis', 'vp6f', 'vp8',
    'vp9',
  ],
  encoder: ['aac', 'alac', 'flac', 'libmp3lame', 'libopus', 'libvorbis', 'pcm_*', 'rawvideo'],
  parser: [
    'aac', 'ac3', 'flac', 'h263', 'h264', 'hevc', 'mjpeg', 'mpeg4video', 'mpegaudio', 'mpegvideo', 'opus',
    'vorbis', 'vp8', 'vp9',
  ],
  bsf: ['aac_adtstoasc', 'setts'],
  filter: [
    'aformat', 'apad', 'aresample', 'asetpts', 'atrim', 'channelmap', 'format', 'pad',
    'scale', 'trim', 'yadif',
  ],
};
