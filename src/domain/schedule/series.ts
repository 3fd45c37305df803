import type { Visit } from '../../api/schema.generated';
import {
  addDays,
  countDaysBetween,
  createInstant,
  DAYS_PER_WEEK,
  getTokyoDate,
  getTokyoMinuteOfDay,
  getWeekStart,
  toEpochMs,
} from '../calendar';
import { isVisitOpen } from './visit';

export interface VisitEdit {
  original: Visit;
  edited: Visit;
  /** Later visits of the series that take the same changes, oldest first. */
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
 * Returns the date of each of `followingVisits` after the edit. With a new date, each takes the edited
 * weekday and keeps its distance in calendar weeks, but no two share a week.
 */
function listFollowingDates({
  original,
  edited,
  followingVisits = [],
}: VisitEdit): string[] {
  const originalDate = getTokyoDate(original.start);
  const editedDate = getTokyoDate(edited.start);
  const dates = followingVisits.map(visit => getTokyoDate(visit.start));
  if (editedDate === originalDate) {
    return dates;
  }
  let dayOffset = 0;
  return dates.map(date => {
    dayOffset = Math.max(
      countDaysBetween(getWeekStart(originalDate), getWeekStart(date)),
      dayOffset + DAYS_PER_WEEK,
    );
    return addDays(editedDate, dayOffset);
  });
}

/**
 * Puts `target` on `date` and applies what changed from `original` to `edited`, and nothing else, so a
 * week that was adjusted on its own keeps the adjustment.
 */
function applyVisitEdit(
  { original, edited }: VisitEdit,
  target: Visit,
  date: string,
): Visit {
  function selectValue<Value>(getValue: (visit: Visit) => Value): Value {
    return getValue(getValue(edited) === getValue(original) ? target : edited);
  }
  return {
    ...target,
    start: createInstant(
      date,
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
  const { edited, followingVisits = [] } = edit;
  const dates = listFollowingDates(edit);
  return [
    edited,
    ...followingVisits.map((visit, index) =>
      applyVisitEdit(edit, visit, dates[index]!),
    ),
  ];
}
