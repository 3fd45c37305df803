import { LIMITS } from '../../api/constraints.generated';

const DURATION_PATTERN = /^(\d+)\s*(?:分|min)?$/;

/** Returns the minutes in typed `text`, or null unless it is a whole number within a visit's limits. */
export function parseDuration(text: string): number | null {
  const { minimum, maximum } = LIMITS.VisitInput.durationMin;
  const digits = DURATION_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  const durationMin = Number(digits);
  return durationMin >= minimum && durationMin <= maximum ? durationMin : null;
}
