import { type Bytes, fromUtf8 } from '../io/bytes';
import type { About } from '../picture-pdf/writer';

/** What a PDF can hold of a comic's ComicInfo.xml. */
export function readComicInfo(xml: Bytes): About {
  const info = new DOMParser().parseFromString(fromUtf8(xml), 'application/xml');
  const text = (tag: string) => info.querySelector(`ComicInfo > ${tag}`)?.textContent.trim() ?? '';
  const issue = text('Series') && [text('Series'), text('Number')].filter(Boolean).join(' #');
  return {
    Title: [issue, text('Title')].filter(Boolean).join(': '),
    Author: text('Writer'),
    Subject: text('Summary'),
    readsRightToLeft: text('Manga') === 'YesAndRightToLeft',
  };
}
