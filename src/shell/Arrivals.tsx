import { useFollowLinks } from '../features/links/use-follow-links';
import { useTakeInShares } from '../features/share/use-take-in-shares';

/** Opens what reaches the app from outside. It is drawn after the tabs, so that they are there to go to. */
export function Arrivals() {
  useFollowLinks();
  useTakeInShares();
  return null;
}
