/** Conditions that choose among an item's variants for one visit. */
import type { Condition, ConditionResult } from './conditions';
import type { BillingContext, TimeBand } from './context';

/** For a condition that other visits can make true: without the history, false becomes unknown. */
function checkAgainstHistory(
  context: BillingContext,
  isMet: boolean,
): ConditionResult {
  return isMet || context.isHistoryKnown ? isMet : 'unknown';
}

function requireCareLevel(prefix: '要介護' | '要支援'): Condition {
  return ({ record }) =>
    record.billingFacts.careLevel?.startsWith(prefix) ?? 'unknown';
}

function requirePlannedMinutes(minimum: number, limit = Infinity): Condition {
  return ({ record }) =>
    record.plannedMinutes >= minimum && record.plannedMinutes < limit;
}

/** Long-term care bills the month's first emergency visit at the daytime rate. */
function takesDaytimeRate(context: BillingContext): boolean {
  return (
    context.timeBand === 'daytime' ||
    (context.record.visitType === 'emergency' &&
      !context.history.hasEarlierEmergencyInMonth)
  );
}

function requireOffHoursRate(timeBand: TimeBand): Condition {
  return context =>
    context.timeBand === timeBand &&
    checkAgainstHistory(context, !takesDaytimeRate(context));
}

function requireVisitNumberInDay(minimum: number): Condition {
  return context =>
    checkAgainstHistory(context, context.history.visitNumberInDay >= minimum);
}

export const VISIT_CONDITIONS = {
  careLevel: requireCareLevel('要介護'),
  supportLevel: requireCareLevel('要支援'),
  emergencyVisit: ({ record }) => record.visitType === 'emergency',

  over90Minutes: ({ actualMinutes }) => actualMinutes > 90,
  // No visit can be planned for under 20 minutes, so this class follows the actual duration.
  under20Minutes: ({ actualMinutes }) => actualMinutes < 20,
  planned20To29Minutes: requirePlannedMinutes(20, 30),
  planned30To59Minutes: requirePlannedMinutes(30, 60),
  planned60MinutesOrMore: requirePlannedMinutes(60),
  planned90Minutes: requirePlannedMinutes(90),

  eveningOrEarlyStart: ({ timeBand }) => timeBand === 'eveningOrEarly',
  lateNightStart: ({ timeBand }) => timeBand === 'lateNight',
  daytimeRate: takesDaytimeRate,
  eveningOrEarlyRate: requireOffHoursRate('eveningOrEarly'),
  lateNightRate: requireOffHoursRate('lateNight'),

  secondOrLaterVisitOfDay: requireVisitNumberInDay(2),
  thirdOrLaterVisitOfDay: requireVisitNumberInDay(3),
  atMostTwoVisitsInDay: ({ history }) => history.visitCountInDay <= 2,
  atMostTwoTherapyUnitsInDay: ({ history }, quantity) =>
    history.otherTherapyUnitCountInDay + quantity <= 2,
  threeOrMoreTherapyUnitsInDay: (context, quantity) =>
    checkAgainstHistory(
      context,
      context.history.otherTherapyUnitCountInDay + quantity >= 3,
    ),

  throughThirdDayOfWeek: ({ history }) => history.dayNumberInWeek <= 3,
  fromFourthDayOfWeek: context =>
    checkAgainstHistory(context, context.history.dayNumberInWeek >= 4),
  firstBilledDay: ({ history }) => history.dayNumberInMonth === 1,
  laterBilledDay: context =>
    checkAgainstHistory(context, context.history.dayNumberInMonth > 1),
} satisfies Record<string, Condition>;
