import type { Visit } from '../../api/schema.generated';
import { getTokyoDate } from '../../domain/calendar';
import type { Clash } from '../../domain/schedule/clashes';
import { getVisitEnd } from '../../domain/schedule/visit';
import { i18n } from '../../i18n';
import {
  formatRange,
  formatShortDate,
  formatTime,
} from '../../i18n/formatters';

type VisitTimes = Pick<Visit, 'start' | 'durationMin'>;

/** 13:00〜14:00 */
export function formatVisitTimes(visit: VisitTimes): string {
  return formatRange(formatTime(visit.start), formatTime(getVisitEnd(visit)));
}

/** 1/13（水）13:00〜14:00 */
export function formatVisitDateTimes(visit: VisitTimes): string {
  return i18n.t('common.calendar.dateTime', {
    date: formatShortDate(getTokyoDate(visit.start)),
    time: formatVisitTimes(visit),
  });
}

/** 山田 花子さんの訪問と15分重なります */
export function describeClash({ visit, overlapMin }: Clash): string {
  return i18n.t('schedule.clash', {
    name: visit.patientName,
    minutes: overlapMin,
  });
}
