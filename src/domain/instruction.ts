/** The doctor's instruction (訪問看護指示書), without which a visit cannot be billed. */
import type { DatePeriod, Patient } from '../api/schema.generated';
import { countDaysBetween } from './calendar';

export const INSTRUCTION_WARNING_DAY_COUNT = 14;
export const MAX_SPECIAL_INSTRUCTION_DAY_COUNT = 14;

type Instructions = Pick<
  Patient,
  | 'instructionStart'
  | 'instructionEnd'
  | 'instructionHistory'
  | 'specialInstructions'
>;

export interface InstructionExpiry {
  end: string;
  /** 0 on the last day, and negative once expired. */
  daysRemaining: number;
}

/** Returns null unless an active patient's instruction has expired or ends within 14 days. */
export function getInstructionExpiry(
  patient: Pick<Patient, 'instructionEnd' | 'status'>,
  today: string,
): InstructionExpiry | null {
  const end = patient.instructionEnd;
  if (end === null || patient.status !== 'active') {
    return null;
  }
  const daysRemaining = countDaysBetween(today, end);
  return daysRemaining <= INSTRUCTION_WARNING_DAY_COUNT
    ? { end, daysRemaining }
    : null;
}

function includesDate(period: DatePeriod, date: string): boolean {
  return period.start <= date && date <= period.end;
}

export function isDateCoveredBySpecialInstruction(
  patient: Pick<Patient, 'specialInstructions'>,
  date: string,
): boolean {
  return patient.specialInstructions.some(period => includesDate(period, date));
}

/** A current period with one date missing is open at that end; with both missing it covers nothing. */
export function isDateCoveredByInstruction(
  patient: Instructions,
  date: string,
): boolean {
  const { instructionStart: start, instructionEnd: end } = patient;
  const isInCurrentPeriod =
    (start !== null || end !== null) &&
    includesDate({ start: start ?? date, end: end ?? date }, date);
  return (
    isInCurrentPeriod ||
    patient.instructionHistory.some(period => includesDate(period, date)) ||
    isDateCoveredBySpecialInstruction(patient, date)
  );
}

export interface InstructionPeriods {
  current: { start: string | null; end: string | null };
  /** Renewals that start after `current`, oldest first. */
  upcoming: InstructionPeriods['current'][];
  /** Newest first. */
  earlier: DatePeriod[];
}

/** `current` is the latest entered period, or the one that covers `today` until a renewal starts. */
export function groupInstructionPeriods(
  patient: Omit<Instructions, 'specialInstructions'>,
  today: string,
): InstructionPeriods {
  const latest = {
    start: patient.instructionStart,
    end: patient.instructionEnd,
  };
  const history = [...patient.instructionHistory].sort((first, second) =>
    second.start.localeCompare(first.start),
  );
  const isRenewalPending = latest.start !== null && latest.start > today;
  const current = history.find(period => includesDate(period, today));
  if (!isRenewalPending || !current) {
    return { current: latest, upcoming: [], earlier: history };
  }
  const currentIndex = history.indexOf(current);
  return {
    current,
    upcoming: [...history.slice(0, currentIndex).reverse(), latest],
    earlier: history.slice(currentIndex + 1),
  };
}

export function findSpecialInstructionError(
  period: DatePeriod,
): 'end_before_start' | 'period_too_long' | undefined {
  const dayCount = countDaysBetween(period.start, period.end) + 1;
  if (dayCount < 1) {
    return 'end_before_start';
  }
  return dayCount > MAX_SPECIAL_INSTRUCTION_DAY_COUNT
    ? 'period_too_long'
    : undefined;
}
