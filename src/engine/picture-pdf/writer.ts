import { bytesToHex } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import type { Options } from '../../core/formats/options';
import { assertPageCount } from '../../core/limits';
import type { DocumentPage } from '../image/document-pages';
import { ascii, type Bytes, little, sameBytes } from '../io/bytes';
import type { Echoes } from '../io/echoes';
import type { Piece, Sink } from '../io/services';
import { PdfFileWriter } from '../pdf/write/file-writer';
import { hexText, pageTreeSyntax } from '../pdf/write/syntax';
import { layOut } from './layout';

const DEVICE_SPACES = { 1: '/DeviceGray', 3: '/DeviceRGB', 4: '/DeviceCMYK' };
/** Adobe's programs store a JPEG's CMYK inverted, and all others have followed. */
const INVERTED_CMYK = '/Decode[1 0 1 0 1 0 1 0]';

/** What a PDF says of itself. */
export interface About {
  Title?: string;
  Author?: string;
  Subject?: string;
  readsRightToLeft?: boolean;
}

export interface Picture extends DocumentPage {
  /** A JPEG's data as a zlib stream, which is written in its place. */
  deflated?: Piece[] | undefined;
}

const numbers = (values: number[]) => values.map((value) => Number(value.toFixed(3))).join(' ');

function imageEntries({ width, height, channels, depth, coding, deflated }: Picture): string {
  const filter =
    coding === 'jpeg'
      ? `${deflated ? '[/FlateDecode/DCTDecode]' : '/DCTDecode'}${channels === 4 ? INVERTED_CMYK : ''}`
      : `/FlateDecode/DecodeParms<</Predictor 15/Colors ${channels}/BitsPerComponent ${depth}/Columns ${width}>>`;
  return `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent ${depth}/Filter${filter}`;
}

/** Writes each picture as it comes, in flat memory. The order of the pages is given only at the end. */
export class PicturePdfWriter {
  private readonly file: PdfFileWriter;
  private readonly tree: number;
  private readonly inTurn = pLimit(1);
  private profile: { icc: Bytes; number: number } | undefined;
  /** Each page's entries, which are written at the end, once for each time that it is shown. */
  private readonly pages: string[] = [];

  constructor(
    sink: Sink,
    echoes: Echoes,
    private readonly pageSize: NonNullable<Options['pageSize']>,
  ) {
    this.file = new PdfFileWriter(sink, echoes);
    this.tree = this.file.reserve();
  }

  /** Resolves to a number for the page, by which `finish` knows it. */
  addPage(picture: Picture): Promise<number> {
    const { page, matrix } = layOut(picture, this.pageSize);
    return this.inTurn(async () => {
      const image = await this.image(picture);
      const contents = await this.stream('', ascii(`${numbers(matrix)} cm/Picture Do`));
      const count = this.pages.push(
        `/Type/Page/Parent ${this.tree} 0 R/MediaBox[0 0 ${numbers([page.width, page.height])}]` +
          `/Resources<</XObject<</Picture ${image} 0 R>>>>/Contents ${contents} 0 R`,
      );
      assertPageCount(count);
      return count - 1;
    });
  }

  async finish(pages: number[], { readsRightToLeft, ...texts }: About = {}): Promise<void> {
    assertPageCount(pages.length);
    const { file, tree } = this;
    const kids = [];
    for (const page of pages) kids.push(await file.add(`<<${this.pages[page] ?? ''}>>`));
    await file.object(tree, pageTreeSyntax(kids));
    const direction = readsRightToLeft ? '/ViewerPreferences<</Direction/R2L>>' : '';
    const root = await file.add(`<</Type/Catalog/Pages ${tree} 0 R${direction}>>`);
    const about = Object.entries(texts).map(([key, text]) => (text ? `/${key}<FEFF${hexText(text)}>` : ''));
    const info = await file.add(`<<${about.join('')}>>`);
    await file.finish(`/Root ${root} 0 R/Info ${info} 0 R`);
  }

  private async image(picture: Picture): Promise<number> {
    const maskEntries = `${imageEntries({ ...picture, coding: 'png-rows', channels: 1, depth: 8 })}/ColorSpace/DeviceGray`;
    const mask = picture.alpha ? `/SMask ${await this.stream(maskEntries, picture.alpha)} 0 R` : '';
    return this.stream(
      `${imageEntries(picture)}/ColorSpace${await this.colourSpace(picture)}${mask}`,
      ...(picture.deflated ?? [picture.data]),
    );
  }

  private async colourSpace({ palette, icc, channels: stored }: DocumentPage): Promise<string> {
    const channels = palette ? 3 : stored;
    const base = icc ? `[/ICCBased ${await this.profileOf(icc, channels)} 0 R]` : DEVICE_SPACES[channels];
    return palette
      ? `[/Indexed${base} ${palette.length - 1}<${bytesToHex(little(3, ...palette.map((colour) => colour >>> 0)))}>]`
      : base;
  }

  /** Pictures from one camera or scanner share a profile, which is written once. */
  private async profileOf(icc: Bytes, channels: number): Promise<number> {
    if (!this.profile || !sameBytes(this.profile.icc, icc))
      this.profile = { icc, number: await this.file.addStream(`/N ${channels}`, icc) };
    return this.profile.number;
  }

  private async stream(entries: string, ...data: Piece[]): Promise<number> {
    const number = this.file.reserve();
    await this.file.stream(number, entries, ...data);
    return number;
  }
}
