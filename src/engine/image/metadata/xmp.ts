import { statesPosition } from '../../io/position';

/** Coordinates in any vendor's spelling, and the place names of IPTC, Photoshop and Darwin Core. */
const LOCATION_NAMES = [
  /gps|geotag|latitude|longt?itude|altitude|location/i,
  /^(city|(province)?state(province)?|county|country(code|name)?|worldregion|(verbatim)?locality|municipality)$/i,
  /(^l|[a-z]L)(at|on|ong|ng)$/,
];
/** Whole pictures inside the packet, which have EXIF of their own and show what may have been cropped. */
const EMBEDDED_PICTURES = /^(xmp|xap):Thumbnails$|^G(Image|Depth|Audio):|:HasExtendedXMP$/;
const MOTION_CLIP = /:(MotionPhoto|MicroVideo)/;
const OLD_PIXELS =
  /^hdrgm:|^HDRGainMap:|Container:Directory$|^tiff:(Orientation|Image(Width|Length))$|^exif:Pixel.Dimension$/;

/** Whether a property or a text key, with or without its prefix, names a place. */
export function namesLocation(name: string): boolean {
  const local = name.slice(name.lastIndexOf(':') + 1);
  return LOCATION_NAMES.some((pattern) => pattern.test(local));
}

/** By the text alone, so that it also sees into a packet that is not well formed. */
export function xmpHasLocation(xmp: string): boolean {
  const names = xmp.match(/<[\w.-]+:[\w.-]+|\s(?!xmlns:)[\w.-]+:[\w.-]+(?=\s*=\s*["'])/g) ?? [];
  const values = xmp.match(/>[^<>]+(?=<\/)|:\w+="[^"<]+/g) ?? [];
  return names.some(namesLocation) || values.some((value) => statesPosition(value.replace(/^:\w+/, '')));
}

export const xmpWithoutLocation = (xmp: string): string | undefined =>
  without(
    xmp,
    (name, value) =>
      namesLocation(name) || statesPosition(value) || EMBEDDED_PICTURES.test(name) || MOTION_CLIP.test(name),
  );

export const xmpForPixels = (xmp: string): string | undefined =>
  without(xmp, (name) => [EMBEDDED_PICTURES, MOTION_CLIP, OLD_PIXELS].some((pattern) => pattern.test(name)));

const valueOf = (node: Element | Attr) =>
  node instanceof Attr ? node.value : node.childElementCount > 0 ? '' : node.textContent;

/** Nothing is left of a packet that is not well formed. DOMParser keeps this to the page's thread. */
function without(xmp: string, isUnwanted: (name: string, value: string) => boolean): string | undefined {
  const packet = xmp.slice(xmp.indexOf('<'), xmp.lastIndexOf('>') + 1);
  const tree = new DOMParser().parseFromString(packet, 'application/xml');
  if (tree.querySelector('parsererror')) return undefined;

  const elements = [...tree.querySelectorAll('*')];
  const attributes = elements
    .flatMap((element) => [...element.attributes])
    .filter(({ prefix }) => prefix && prefix !== 'xmlns');
  const unwanted = [...elements, ...attributes].filter((node) => isUnwanted(node.nodeName, valueOf(node)));
  for (const node of unwanted) {
    if (node instanceof Attr) node.ownerElement?.removeAttributeNode(node);
    else node.remove();
  }
  return unwanted.length > 0 ? new XMLSerializer().serializeToString(tree) : xmp;
}
