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
    Recognize(monitor: null): number;
    GetTSVText(page: number): string;
    Clear(): void;
  }

  export interface TesseractCore {
    TessBaseAPI: new () => TessBaseApi;
    FS: {
      writeFile(path: string, data: Uint8Array, options?: { canOwn: boolean }): void;
      unlink(path: string): void;
    };
  }

  export default function create(setting: object): Promise<TesseractCore>;
}
