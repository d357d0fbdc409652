import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import pLimit from 'p-limit';
import { type WebSocket, WebSocketServer } from 'ws';
import type { EngineViewEvents } from '../../src/core/link/phone-link';
import { openDisplay } from './display';
import { findMiniBrowser, launchMiniBrowser } from './mini-browser';
import type { OpenView } from './phone';

/**
 * Gives the page what a WebView injects. WebDriver has no way for a page to call out, so the messages go over a
 * socket. A policy binds only what follows it, so this one socket opens and the engine still has no network.
 */
function withBridge(page: string, address: string): string {
  const bridge = `{
    const socket = new WebSocket('${address}');
    const opened = new Promise((resolve) => (socket.onopen = resolve));
    socket.onmessage = ({ data }) => eval(data);
    window.ReactNativeWebView = { postMessage: (text) => opened.then(() => socket.send(text)) };
    // WebKitGTK crashes if a worker is the first to start GStreamer.
    new Audio().canPlayType('audio/mpeg');
  }`;
  return page.replace('<meta http-equiv=', `<script>${bridge}</script>$&`);
}

/** Plays iOS's WebView, which is WebKit. Set `ENGINE_LOG=1` to see the page's console. */
export const openWebKitView: OpenView = (pageUrl) => {
  const program = findMiniBrowser();
  const path = `/${randomUUID()}`;
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path });
  const listening = once(server, 'listening');
  const display = openDisplay();
  const inOrder = pLimit(1);
  let socket: WebSocket | undefined;
  let closeBrowser: (() => Promise<void>) | undefined;

  async function unload() {
    server.removeAllListeners('connection');
    socket?.removeAllListeners('message').removeAllListeners('close').terminate();
    socket = undefined;
    await closeBrowser?.();
  }

  async function load({ onText, onTerminated }: EngineViewEvents) {
    await Promise.all([unload(), listening]);
    server.once('connection', (connected) => {
      socket = connected
        .on('message', (text: Buffer) => onText(text.toString()))
        .on('close', onTerminated)
        // A socket that fails also closes.
        .on('error', () => undefined);
    });
    const { port } = server.address() as AddressInfo;
    const bridged = new URL('bridged.html', pageUrl);
    const page = await readFile(new URL(pageUrl), 'utf8');
    await writeFile(bridged, withBridge(page, `ws://127.0.0.1:${port}${path}`));
    closeBrowser = launchMiniBrowser(program, bridged.href, (await display).env);
  }

  return {
    // Each load starts a browser of its own.
    pid: undefined,
    load: (events) => void inOrder(load, events),
    run: (script) => socket?.send(script),
    async close() {
      await inOrder(unload);
      server.close();
      await (await display).close?.();
    },
  };
};
