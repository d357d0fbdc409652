/** `name` stands for the whole domain, and `kind` for files of one format, as on the Bench's type chip. */
export const domains = {
  image: { name: 'Images', kind: '{{label}} image' },
  audio: { name: 'Audio', kind: '{{label}} audio' },
  video: { name: 'Videos', kind: '{{label}} video' },
  comic: { name: 'Comics', kind: '{{label}} comic' },
  archive: { name: 'Archives', kind: '{{label}} archive' },
  pdf: { name: 'PDFs', kind: '{{label}} document' },
  text: { name: 'Text', kind: 'Plain text' },
  data: { name: 'Data', kind: '{{label}} data' },
} as const;
