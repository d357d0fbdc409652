import { serveWorker } from '../../workers/serve';
import { checkPages } from './damage';
import { type Editor, openEditor } from './editor';

/** A worker is lent to one call at a time. */
let editor: Editor | undefined;

function opened(): Editor {
  if (!editor) throw new Error('No PDF is open.');
  return editor;
}

const api = {
  checkPages,
  open: async (...request: Parameters<typeof openEditor>) => (editor = await openEditor(...request)).plan,
  close: () => void (editor = undefined),
  findPictures: (...request: Parameters<Editor['findPictures']>) => opened().findPictures(...request),
  photo: (index: number) => opened().photo(index),
  measurePart: (...request: Parameters<Editor['measurePart']>) => opened().measurePart(...request),
  writePicture: (...request: Parameters<Editor['writePicture']>) => opened().writePicture(...request),
  writePart: (...request: Parameters<Editor['writePart']>) => opened().writePart(...request),
};

export type EditorApi = typeof api;
serveWorker(api);
