// Android's WebView refuses `fetch` for file: addresses, so the engine loads everything by XHR.
import { nanoid } from 'nanoid/non-secure';

/** Resolves to `null` when there is nothing at the address. */
export function loadBytes(url: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return new Promise((resolve) => {
    const request = open(url, true);
    request.onloadend = () => resolve(bytesOf(request));
    request.send();
  });
}

/** The same, blocking. Workers only. */
export function loadBytesSync(url: string): Uint8Array<ArrayBuffer> | null {
  const request = open(url, false);
  try {
    request.send();
  } catch {
    return null;
  }
  return bytesOf(request);
}

function open(url: string, asynchronous: boolean): XMLHttpRequest {
  const request = new XMLHttpRequest();
  // WebKit's memory cache can answer for an address that is gone, whatever `Cache-Control` says. It tells
  // addresses apart by their fragments, which loading ignores.
  request.open('GET', `${url}#${nanoid()}`, asynchronous);
  request.responseType = 'arraybuffer';
  return request;
}

// A file: load has status 0 whether it worked or not, so the body decides. Nothing that we load is empty.
function bytesOf(request: XMLHttpRequest): Uint8Array<ArrayBuffer> | null {
  const body = request.response as ArrayBuffer | null;
  return body?.byteLength ? new Uint8Array(body) : null;
}
