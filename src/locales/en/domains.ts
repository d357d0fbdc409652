/** `name` stands for the whole domain, and `kind` for files of one format, as on the Bench's type chip. */
export const domains = {
  image: { name: 'Images', kind: '{{label}} image' },
  pdf: { name: 'PDFs', kind: '{{label}} document' },
} as const;
