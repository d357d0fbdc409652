declare module 'tesseract.js-core/*-lstm.js' {
  /** The part of Tesseract's TessBaseAPI that we use. */
  export interface TessBaseApi {
    /** 0 on success. */
    Init(folder: null, language: string): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Reads the file "/input". 0 on success. */
    SetImageFile(exifOrientation: number, radians: number): number;
    SetSourceResolution(dpi: number): void;
    /** Finds the lines without reading them. A null pointer where there are none. */
    AnalyseLayout(mergeSimilarWords: boolean): object;
    GetIterator(): ResultIterator;
    Recognize(monitor: null): number;
    GetTSVText(page: number): string;
    Clear(): void;
  }

  export interface ResultIterator {
    Next(level: number): boolean;
    Empty(level: number): boolean;
    IsAtBeginningOf(level: number): boolean;
    /** Its left, top, right and bottom. */
    BoundingBox(level: number, ...pointers: number[]): boolean;
    /** The x and y of its start, and of its end. */
    Baseline(level: number, ...pointers: number[]): boolean;
    /** The height of the row's type, of its descenders and of its ascenders. */
    RowAttributes(...pointers: number[]): void;
  }

  export interface TesseractCore {
    _malloc(bytes: number): number;
    _free(pointer: number): void;
    getValue(pointer: number, type: 'i32' | 'float'): number;
    getPointer(object: object): number;
    destroy(object: object): void;
    TessBaseAPI: new () => TessBaseApi;
    FS: {
      writeFile(path: string, data: Uint8Array, options?: { canOwn: boolean }): void;
      unlink(path: string): void;
    };
  }

  export default function create(setting: object): Promise<TesseractCore>;
}
