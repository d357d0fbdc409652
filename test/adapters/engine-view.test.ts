import { expect, test, vi } from 'vitest';
import { createEngineHosts } from '../../src/phone/engine-hosts';
import { createEngineView } from '../../src/phone/engine-view';

function loadPage(view) {
  const events = { onText: vi.fn(), onTerminated: vi.fn() };
  const webView = { injectJavaScript: vi.fn() };
  view.load(events);
  const life = view.page.getState();
  life.attach(webView);
  return { events, webView, life };
}

test('a replaced WebView is never heard again, and its teardown leaves the new one alone', () => {
  const view = createEngineView();
  const [old, next] = [loadPage(view), loadPage(view)];
  old.life.onText('late');
  old.life.onTerminated();
  old.life.attach(null);
  next.life.onText('ready');
  view.run('true');

  expect(next.life.key).not.toBe(old.life.key);
  expect(next.events.onText.mock.calls).toEqual([['ready']]);
  expect(next.webView.injectJavaScript).toHaveBeenCalledOnce();
  for (const silent of [...Object.values(old.events), old.webView.injectJavaScript, next.events.onTerminated])
    expect(silent).not.toHaveBeenCalled();
});

test('a WebView that dies is reported once, taken down and left alone', () => {
  const view = createEngineView();
  const { life, events, webView } = loadPage(view);
  life.onTerminated();
  life.onTerminated();
  view.run('true');

  expect(events.onTerminated).toHaveBeenCalledOnce();
  expect(view.page.getState()).toBeNull();
  expect(webView.injectJavaScript).not.toHaveBeenCalled();
});

test('the page moves to a new root only between jobs, and ends with the root that holds it', () => {
  const page = { isBusy: vi.fn(), end: vi.fn() };
  const { current, offer } = createEngineHosts(page);
  const seen = () => [current.getState(), page.end.mock.calls.length];

  const closeMain = offer('main');
  expect(seen()).toEqual(['main', 0]);
  const closeShare = offer('share');
  expect(seen()).toEqual(['share', 1]);

  page.isBusy.mockReturnValue(true);
  offer('second share')();
  expect(seen()).toEqual(['share', 1]);
  closeShare();
  expect(seen()).toEqual(['main', 2]);
  closeMain();
  expect(seen()).toEqual([undefined, 3]);
  offer('main again');
  expect(seen()).toEqual(['main again', 3]);
});
