export type Bytes = Uint8Array<ArrayBuffer>;

export const fromUtf8 = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const toUtf8 = (text: string): Bytes => new TextEncoder().encode(text);
