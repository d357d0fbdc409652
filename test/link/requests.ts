// Every way that a page or a worker has to ask a server for something.
import { pause } from '../../src/core/time';
import { loadBytes } from '../../src/engine/io/xhr';

/** Some of them tell of neither success nor failure. */
const TIME_TO_ARRIVE_MS = 300;

const tryAll = (ways: (() => unknown)[]) =>
  Promise.allSettled([...ways.map(async (way) => way()), pause(TIME_TO_ARRIVE_MS)]);

const onAnyThread = (url: string) => [
  () => loadBytes(`${url}xhr`),
  () => fetch(`${url}fetch`, { mode: 'no-cors' }),
  () => import(`${url}import`),
  () => new WebSocket(`${url.replace('http', 'ws')}socket`),
  () => new EventSource(`${url}events`),
  () => new Worker(`${url}worker`),
  () => new FontFace('any', `url(${url}font)`).load(),
];

export const requestFromWorker = ([url]: string[]) =>
  tryAll([...onAnyThread(url), () => importScripts(`${url}script`)]);

async function callPeer(url: string) {
  const peer = new RTCPeerConnection({
    iceServers: [{ urls: `turn:${new URL(url).host}?transport=tcp`, username: 'a', credential: 'b' }],
    iceTransportPolicy: 'relay',
  });
  peer.createDataChannel('any');
  await peer.setLocalDescription();
}

export function requestFromPage([url, frameUrl]: string[]) {
  const markup = `<img src="${url}img"><script src="${url}script"></script><iframe src="${frameUrl}"></iframe>
    <link rel="stylesheet" href="${url}sheet"><link rel="prefetch" href="${url}prefetch">
    <style>@import "${url}style";</style><video src="${url}video"></video><object data="${url}object"></object>`;
  document.body.append(document.createRange().createContextualFragment(markup));
  return tryAll([...onAnyThread(url), () => navigator.sendBeacon(`${url}beacon`), () => callPeer(url)]);
}
