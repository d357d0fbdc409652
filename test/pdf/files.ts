import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { report } from './documents';

export const fixture = (path: string) => join(__dirname, '../fixtures', path);
export const THREE_PAGES = fixture('pdf/three-pages.pdf');

/** Makes and reads files on the phone under test. */
export function filesOn(app) {
  const saved = async (name: string, pdf: PDFDocument) => app.write(name, await pdf.save());
  const reportFile = async (title: string) => saved(`${title}.pdf`, await report(title));
  const textOf = async (path: string, options = {}) =>
    readFileSync((await app.convert(path, 'txt', options)).outputs[0], 'utf8');

  /** Two pages, each with a 600-pixel photo two inches wide, from one list of resources. */
  async function album() {
    const pdf = await PDFDocument.create();
    const resources = pdf.context.register(pdf.context.obj({}));
    for (const mean of [90, 160]) {
      const noise = { type: 'gaussian', mean, sigma: 30 } as const;
      const photo = await sharp({
        create: { width: 600, height: 600, channels: 3, background: 'grey', noise },
      })
        .jpeg({ quality: 95 })
        .toBuffer();
      const page = pdf.addPage([300, 400]);
      page.node.set(PDFName.of('Resources'), resources);
      page.drawImage(await pdf.embedJpg(new Uint8Array(photo)), { x: 20, y: 20, width: 144, height: 144 });
      page.drawText('Holiday', { x: 20, y: 300 });
    }
    return saved('album.pdf', pdf);
  }

  return { saved, reportFile, textOf, album };
}
