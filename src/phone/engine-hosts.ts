import { createStore } from 'zustand/vanilla';
import type { Observable } from '../core/observable';

export interface EngineHosts {
  /** The one React root that draws the engine's WebView. */
  current: Observable<string | undefined>;
  /** Offers a root until the returned function is called. */
  offer(root: string): () => void;
}

interface Page {
  isBusy(): boolean;
  /** A WebView cannot move between roots, so the page ends with its root's turn. */
  end(): void;
}

/** Android can have several roots, and destroy any. The newest is preferred, since a hidden WebView is slowed. */
export function createEngineHosts(page: Page): EngineHosts {
  const current = createStore<string | undefined>(() => undefined);
  let roots: string[] = [];

  function moveTo(root: string | undefined) {
    if (current.getState() !== undefined) page.end();
    current.setState(root, true);
  }

  return {
    current,
    offer(root) {
      roots.push(root);
      if (roots.length === 1 || !page.isBusy()) moveTo(root);
      return () => {
        roots = roots.filter((other) => other !== root);
        if (current.getState() === root) moveTo(roots.at(-1));
      };
    },
  };
}
