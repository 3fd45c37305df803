import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import type { Work } from '../sync/workStore';
import { useAccount } from './session';

/**
 * Returns what `select` derives from the outbox and the drafts, as plain objects and arrays. It
 * re-renders only when that content changes, so an autosave leaves the screens under the editor idle.
 */
export function useWorkSelection<Selection>(
  select: (work: Work) => Selection,
): Selection {
  const { work } = useAccount().workStore;
  const selection = useRef<Selection>(undefined);
  return useSyncExternalStore(work.subscribe, () => {
    selection.current = replaceEqualDeep(
      selection.current,
      select(work.getValue()),
    );
    return selection.current;
  });
}
