import { UPRIGHT } from '../../../core/image/geometry';
import { fromUtf8, viewOf } from '../../io/bytes';
import { readExif } from '../metadata/exif';
import { readResources, RESOURCE } from '../metadata/iptc';
import { resolutionIn } from '../metadata/metadata';
import type { Description } from './description';
import { type PictureFile, requireRange } from './picture-file';

const PSD = {
  versionAt: 4,
  channelsAt: 12,
  heightAt: 14,
  widthAt: 18,
  depthAt: 22,
  modeAt: 24,
  sectionsAt: 26,
};
const PSD_MODES: Partial<Record<number, { channels: number; model?: Description['model'] }>> = {
  1: { channels: 1, model: 'grey' },
  3: { channels: 3 },
  4: { channels: 4, model: 'cmyk' },
  9: { channels: 3 },
};

export async function describePsd(file: PictureFile): Promise<Description> {
  const header = viewOf(await file.read(0, PSD.sectionsAt));
  const lengthAt = async (at: number) => viewOf(await file.read(at, 4)).getUint32(0);
  const resourcesAt = PSD.sectionsAt + 4 + (await lengthAt(PSD.sectionsAt)) + 4;
  const block = await file.read(resourcesAt, await lengthAt(resourcesAt - 4));
  const resources = readResources(block);

  // Lengths in the layers' section take eight bytes in a large document, which is version 2.
  const lengthBytes = 4 * header.getUint16(PSD.versionAt);
  const layersAt = resourcesAt + block.length + lengthBytes;
  const layersLength = await lengthAt(layersAt - 4);
  requireRange(file, layersAt, layersLength + 2);
  const layers =
    layersLength > lengthBytes ? viewOf(await file.read(layersAt + lengthBytes, 2)).getInt16(0) : 0;

  const { channels = 1, model } = PSD_MODES[header.getUint16(PSD.modeAt)] ?? {};
  const [exif, xmp] = [await readExif(resources.get(RESOURCE.exif)), resources.get(RESOURCE.xmp)];
  return {
    width: header.getUint32(PSD.widthAt),
    height: header.getUint32(PSD.heightAt),
    orientation: UPRIGHT,
    hasAlpha: header.getUint16(PSD.channelsAt) > channels,
    bitDepth: header.getUint16(PSD.depthAt),
    model,
    metadata: {
      exif,
      xmp: xmp && fromUtf8(xmp),
      iptc: resources.get(RESOURCE.iptc),
      icc: resources.get(RESOURCE.icc),
      dpi: resolutionIn(exif),
    },
    losses: Math.abs(layers) > 1 ? ['layers-flattened'] : [],
  };
}
