import type { Visit } from '../../api/schema.generated';
import {
  countMinutesBetween,
  createInstant,
  MINUTES_PER_DAY,
} from '../calendar';
import { WORKDAY_START_MINUTE } from './visit';

/** The part of a visit that lies within one date, in minutes since its midnight. */
interface VisitSpan {
  visit: Visit;
  startMinute: number;
  endMinute: number;
  /** Whether the visit started on the previous date. */
  isContinuation: boolean;
}

export interface VisitBlock extends VisitSpan {
  laneIndex: number;
  laneCount: number;
}

function listSpans(visits: Visit[], date: string): VisitSpan[] {
  const midnight = createInstant(date, 0);
  return visits
    .map(visit => {
      const offsetMin = countMinutesBetween(midnight, visit.start);
      return {
        visit,
        startMinute: Math.max(0, offsetMin),
        endMinute: Math.min(MINUTES_PER_DAY, offsetMin + visit.durationMin),
        isContinuation: offsetMin < 0,
      };
    })
    .filter(span => span.startMinute < span.endMinute)
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute ||
        (first.visit.id < second.visit.id ? -1 : 1),
    );
}

/** Splits `spans`, ordered by start, into groups that are connected by overlaps. */
function groupOverlappingSpans(spans: VisitSpan[]): VisitSpan[][] {
  const groups: VisitSpan[][] = [];
  for (const span of spans) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(other => other.endMinute > span.startMinute)) {
      lastGroup.push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}

/** Puts each span in the first lane that is free at its start. */
function assignLanes(group: VisitSpan[]): VisitBlock[] {
  const laneEndMinutes: number[] = [];
  const spans = group.map(span => {
    const freeIndex = laneEndMinutes.findIndex(end => end <= span.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = span.endMinute;
    return { ...span, laneIndex };
  });
  return spans.map(span => ({ ...span, laneCount: laneEndMinutes.length }));
}

/** Returns a block for each of `visits` that touches `date`, with overlapping ones side by side. */
export function layOutDay(visits: Visit[], date: string): VisitBlock[] {
  return groupOverlappingSpans(listSpans(visits, date)).flatMap(assignLanes);
}

/** Returns the minute that a timeline opens at: the working day's start, or an earlier morning visit's. */
export function getOpeningMinute(blocks: VisitBlock[]): number {
  const earliestMorningMinute = 6 * 60;
  return Math.min(
    WORKDAY_START_MINUTE,
    ...blocks
      .map(block => block.startMinute)
      .filter(minute => minute >= earliestMorningMinute),
  );
}
