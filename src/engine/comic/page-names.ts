/** macOS's resource forks, and the thumbnails that a Synology server adds. Both can look like pictures. */
export const isLeftover = (name: string): boolean =>
  /(^|[/\\])(\._|(__MACOSX|\.AppleDouble|@eaDir)[/\\])/.test(name);

/** Content decides what is a page. The name serves only where reading the content would cost too much. */
export const isNamedAsPage = (name: string): boolean =>
  /\.(jpe?g|jfif|png|webp|gif|bmp|tiff?|avif|hei[cf]|jxl|jp2|tga|psd|svg)$/i.test(name) && !isLeftover(name);

export const isComicInfo = (name: string): boolean => /(^|\/)ComicInfo\.xml$/i.test(name);
