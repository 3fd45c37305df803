import type { WorkStore } from '../workStore';
import { getResourceId, listResourceItems, type OutboxItem } from './item';
import { listUnblockedItems } from './ordering';

const OUTCOME_TIMEOUT_MS = 2000;

export type Outcome = 'sent' | 'queued' | 'refused';

/** Returns undefined while `write` may still be sent at any moment. */
function getOutcome(
  items: OutboxItem[],
  write: OutboxItem,
): Outcome | undefined {
  const resourceItems = listResourceItems(items, getResourceId(write));
  if (!resourceItems.some(({ id }) => id === write.id)) {
    return 'sent';
  }
  if (resourceItems.some(item => item.needsAttention)) {
    return 'refused';
  }
  const isProgressing = listUnblockedItems(items).some(
    item =>
      item.visit.id === write.visit.id &&
      item.sequence <= write.sequence &&
      !item.lastError,
  );
  return isProgressing ? undefined : 'queued';
}

/** Resolves when `write` is sent, is refused, fails to connect or has taken 2 s. */
export function waitForOutcome(
  { work }: WorkStore,
  write: OutboxItem,
): Promise<Outcome> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => resolveOutcome('queued'),
      OUTCOME_TIMEOUT_MS,
    );
    const unsubscribe = work.subscribe(checkOutcome);
    checkOutcome();

    function checkOutcome(): void {
      const outcome = getOutcome(work.getValue().items, write);
      if (outcome) {
        resolveOutcome(outcome);
      }
    }

    function resolveOutcome(outcome: Outcome): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }
  });
}
