/** The parts of a Unix file mode. */
export const MODE = { type: 0o170000, file: 0o100000, folder: 0o040000, link: 0o120000, permissions: 0o7777 };

export const isLinkMode = (mode = 0): boolean => (mode & MODE.type) === MODE.link;
