import { mapInLanes } from '../workers/lanes';

/** With fewer, a worker that took two at once could leave another without any. */
const FEW_ITEMS_EACH = 4;

/** For small items. With a second one asked for, a worker never waits for the page. */
export const shareOut: typeof mapInLanes = (items, count, lend, work) => {
  const atOnce = items.length > FEW_ITEMS_EACH * count ? 2 : 1;
  const lendAhead: typeof lend = (takeShare) =>
    lend((worker) => Promise.all(Array.from({ length: atOnce }, () => takeShare(worker))));
  return mapInLanes(items, count, lendAhead, work);
};
