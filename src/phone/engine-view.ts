import { createStore } from 'zustand/vanilla';
import type { EngineView, EngineViewEvents } from '../core/link/phone-link';
import type { Observable } from '../core/observable';

interface Scriptable {
  injectJavaScript(script: string): void;
}

/** One life of the engine page. Once it has ended or been replaced, its events are ignored. */
interface PageLife extends EngineViewEvents {
  key: number;
  attach(webView: Scriptable | null): void;
}

/** The link's side of the hidden WebView, which lives outside React. `EngineWebView` draws its `page`. */
export interface PhoneEngineView extends EngineView {
  page: Observable<PageLife | null>;
  /** Tells the link that the page is gone, whereupon it loads another. */
  endPage(): void;
}

export function createEngineView(): PhoneEngineView {
  const page = createStore<PageLife | null>(() => null);
  let webView: Scriptable | null = null;
  let loads = 0;

  function show(life: PageLife | null) {
    webView = null;
    page.setState(life, true);
  }

  return {
    page,
    load(events) {
      const isCurrent = () => page.getState() === life;
      const life: PageLife = {
        key: ++loads,
        attach(mounted) {
          if (isCurrent()) webView = mounted;
        },
        onText(text) {
          if (isCurrent()) events.onText(text);
        },
        // iOS also reports a view that is merely taken down.
        onTerminated() {
          if (!isCurrent()) return;
          show(null);
          events.onTerminated();
        },
      };
      show(life);
    },
    endPage: () => page.getState()?.onTerminated(),
    run: (script) => webView?.injectJavaScript(script),
  };
}
