import { addDays, getTokyoDate } from '../../domain/calendar';
import {
  findClashes,
  type Clash,
  type ProposedSlot,
} from '../../domain/schedule/clashes';
import { useVisits } from '../../queries/visits';

interface ClashCheck {
  clashes: Clash[];
  /** Whether the server could not be asked, so that `clashes` may miss some. */
  isIncomplete: boolean;
}

/** Checks `slots`, of which there is at least one, against the visits of their dates and the adjacent ones. */
export function useClashCheck(slots: ProposedSlot[]): ClashCheck {
  const dates = slots.map(slot => getTokyoDate(slot.start)).sort();
  const staffIds = [...new Set(slots.map(slot => slot.staffId))];
  const { data = [], error } = useVisits({
    from: addDays(dates[0]!, -1),
    to: addDays(dates.at(-1)!, 1),
    staffId: staffIds.length === 1 ? staffIds[0] : undefined,
  });
  return { clashes: findClashes(slots, data), isIncomplete: error !== null };
}
