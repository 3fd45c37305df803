import { LIMITS } from '../../src/api/constraints.generated';
import type { Visit } from '../../src/api/schema.generated';
import {
  addDays,
  createInstant,
  DAYS_PER_WEEK,
  getWeekStart,
  toEpochMs,
} from '../../src/domain/calendar';
import type { Member } from '../client/accounts';
import { getData } from '../client/apiClient';

const PAST_WEEK_COUNT = 13;
const TOTAL_WEEK_COUNT = PAST_WEEK_COUNT + 5;
const MAX_SERIES_LENGTH = LIMITS.VisitInput.repeatWeeks.maximum;

/** A working day's start times in minutes from midnight, and durations. */
const DAILY_SLOTS = [
  [9 * 60, 60],
  [13 * 60, 60],
  [10 * 60 + 30, 30],
  [15 * 60 + 30, 40],
  [14 * 60 + 30, 30],
  [16 * 60 + 30, 30],
] as const;

/** Two patients share each daily slot, on alternating weekdays. Some are seen at weekends. */
function listWeekdayIndexes(slotIndex: number): number[] {
  const isFirstRound = slotIndex < DAILY_SLOTS.length;
  if (isFirstRound === (slotIndex % 2 === 1)) {
    return [1, 3, 5];
  }
  return [2, 4, slotIndex % 4 < 2 ? 6 : 0];
}

/** Creates the weekly visits of the member's `slotIndex`-th patient, and returns them oldest first. */
export async function seedVisits(
  member: Member,
  patientId: string,
  slotIndex: number,
  today: string,
): Promise<Visit[]> {
  const [minuteOfDay, durationMin] =
    DAILY_SLOTS[slotIndex % DAILY_SLOTS.length]!;
  const isTherapist = member.profile.profession === 'therapist';
  const firstSunday = addDays(
    getWeekStart(today),
    -PAST_WEEK_COUNT * DAYS_PER_WEEK,
  );
  const visits: Visit[] = [];

  for (const weekdayIndex of listWeekdayIndexes(slotIndex)) {
    for (
      let weekIndex = 0;
      weekIndex < TOTAL_WEEK_COUNT;
      weekIndex += MAX_SERIES_LENGTH
    ) {
      const { items } = await getData(
        member.api.POST('/visits', {
          body: {
            patientId,
            staffId: member.profile.id,
            start: createInstant(
              addDays(firstSunday, weekIndex * DAYS_PER_WEEK + weekdayIndex),
              minuteOfDay,
            ),
            durationMin: isTherapist ? 40 : durationMin,
            visitType: isTherapist ? 'rehab' : 'regular',
            repeatWeeks: Math.min(
              MAX_SERIES_LENGTH,
              TOTAL_WEEK_COUNT - weekIndex,
            ),
          },
        }),
      );
      visits.push(...items);
    }
  }
  return visits.sort(
    (first, second) => toEpochMs(first.start) - toEpochMs(second.start),
  );
}
