import type { Visit } from '../../api/schema.generated';
import {
  addDays,
  countDaysBetween,
  createInstant,
  getTokyoDate,
  getTokyoMinuteOfDay,
  toEpochMs,
} from '../calendar';
import { isVisitOpen } from './visit';

export interface VisitEdit {
  original: Visit;
  edited: Visit;
  /** Later visits of the series that take the same changes. */
  followingVisits?: Visit[];
}

/** Returns the later visits of `visit`'s series that are cancelled if it is, and open otherwise. */
export function listFollowingVisits(visit: Visit, visits: Visit[]): Visit[] {
  return visits.filter(
    other =>
      other.seriesId !== null &&
      other.seriesId === visit.seriesId &&
      other.id !== visit.id &&
      toEpochMs(other.start) >= toEpochMs(visit.start) &&
      (visit.status === 'cancelled'
        ? other.status === 'cancelled'
        : isVisitOpen(other)),
  );
}

/**
 * Applies to `target` what changed from `original` to `edited`, and nothing else, so a week that was
 * adjusted on its own keeps the adjustment. A new date shifts `target` by as many days.
 */
export function applyVisitEdit(
  original: Visit,
  edited: Visit,
  target: Visit,
): Visit {
  function selectValue<Value>(getValue: (visit: Visit) => Value): Value {
    return getValue(getValue(edited) === getValue(original) ? target : edited);
  }
  const dayOffset = countDaysBetween(
    getTokyoDate(original.start),
    getTokyoDate(edited.start),
  );
  return {
    ...target,
    start: createInstant(
      addDays(getTokyoDate(target.start), dayOffset),
      selectValue(visit => getTokyoMinuteOfDay(visit.start)),
    ),
    staffId: selectValue(visit => visit.staffId),
    durationMin: selectValue(visit => visit.durationMin),
    visitType: selectValue(visit => visit.visitType),
    status: selectValue(visit => visit.status),
  };
}

/** Returns every visit that `edit` changes, as changed, starting with `edit.edited`. */
export function listEditedVisits(edit: VisitEdit): Visit[] {
  const { original, edited, followingVisits = [] } = edit;
  return [
    edited,
    ...followingVisits.map(visit => applyVisitEdit(original, edited, visit)),
  ];
}
