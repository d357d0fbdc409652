import { type Parts, toUtf8 } from '../../io/bytes';
import { Directory, TAG, TYPE } from '../metadata/directory';
import { withoutMakerNote } from '../metadata/exif';
import { type Metadata, TIFF_UNIT } from '../metadata/metadata';
import { DirectoryWriter } from '../metadata/write-directories';
import { blockTags } from './tiff-blocks';

const RESOLUTION_SCALE = 100;

/** A page to write: how its pixels are stored, their strips or tiles, and what is known about them. */
export interface TiffPage {
  layout: Directory;
  blocks: Parts;
  metadata: Metadata;
}

/** All the pages' directories must share one byte order. */
export function writeTiff(pages: TiffPage[]): Parts {
  const writer = new DirectoryWriter(pages[0]?.layout.littleEndian ?? true);
  for (const { layout, blocks, metadata } of pages) {
    const { exif, xmp, iptc, icc, dpi } = metadata;
    const details = exif && withoutMakerNote(exif);
    const page = new Directory(
      layout.littleEndian,
      new Map([...(details?.fields ?? []), ...layout.fields]),
      details?.children,
    );
    if (xmp) page.fields.set(TAG.xmp, { type: TYPE.byte, value: toUtf8(xmp) });
    if (iptc) page.fields.set(TAG.iptc, { type: TYPE.undefined, value: iptc });
    if (icc) page.fields.set(TAG.icc, { type: TYPE.undefined, value: icc });
    if (dpi) {
      page.set(TAG.xResolution, TYPE.rational, [Math.round(dpi.x * RESOLUTION_SCALE), RESOLUTION_SCALE]);
      page.set(TAG.yResolution, TYPE.rational, [Math.round(dpi.y * RESOLUTION_SCALE), RESOLUTION_SCALE]);
      page.set(TAG.resolutionUnit, TYPE.short, [TIFF_UNIT.inch]);
    }
    const tags = blockTags(page);
    page.set(
      tags.offsets,
      TYPE.long,
      blocks.map((block) => writer.place(block)),
    );
    page.set(
      tags.lengths,
      TYPE.long,
      blocks.map(({ length }) => length),
    );
    writer.add(page);
  }
  return writer.finish();
}
