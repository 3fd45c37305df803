/** Conditions on the visitor, the patient and the agency, which seldom change between visits. */
import type {
  AgencyFlag,
  PatientFlag,
  Profession,
} from '../../api/schema.generated';
import { addMonths, getMonth, getTokyoDate } from '../calendar';
import type { Condition } from './conditions';
import type { BillingContext } from './context';

function hasPatientFlag(context: BillingContext, flag: PatientFlag): boolean {
  return context.record.billingFacts.patientFlags.includes(flag);
}

function hasAppendix8(context: BillingContext): boolean {
  return (
    hasPatientFlag(context, 'appendix8') ||
    hasPatientFlag(context, 'appendix8Severe')
  );
}

function hasAgencyFlag(
  context: BillingContext,
  ...flags: AgencyFlag[]
): boolean {
  return flags.some(flag =>
    context.record.billingFacts.agencyFlags.includes(flag),
  );
}

function requireAgencyFlag(...flags: AgencyFlag[]): Condition {
  return context => hasAgencyFlag(context, ...flags);
}

function requireProfession(...professions: Profession[]): Condition {
  return context =>
    professions.includes(context.record.billingFacts.profession);
}

function requireAgeUnder(age: number): Condition {
  return context => context.age < age;
}

/** Returns 1, 2, or 3 for three or more. */
function countPatientsInBuilding(context: BillingContext): number {
  if (hasPatientFlag(context, 'sameBuildingThreeOrMore')) {
    return 3;
  }
  return hasPatientFlag(context, 'sameBuildingTwo') ? 2 : 1;
}

/** The count varies by day, so the patient's flags choose a row without ruling out the others. */
function preferBuildingCount(...counts: number[]): Condition {
  return context =>
    counts.includes(countPatientsInBuilding(context)) || 'unknown';
}

/** A change of care level also allows the initial addition, so a recent visit does not rule it out. */
function checkNoRecentVisit(context: BillingContext): true | 'unknown' {
  const { previousStartedAt } = context.history;
  const hasRecentVisit =
    previousStartedAt !== null &&
    getMonth(getTokyoDate(previousStartedAt)) >=
      addMonths(getMonth(context.date), -2);
  return (context.isHistoryKnown && !hasRecentVisit) || 'unknown';
}

export const STANDING_CONDITIONS = {
  nurse: requireProfession('nurse'),
  assistantNurse: requireProfession('assistantNurse'),
  therapist: requireProfession('therapist'),
  nursingStaff: requireProfession('nurse', 'assistantNurse'),

  aloneInBuilding: preferBuildingCount(1),
  twoInBuilding: preferBuildingCount(2),
  atMostTwoInBuilding: preferBuildingCount(1, 2),
  threeOrMoreInBuilding: preferBuildingCount(3),

  under6Years: requireAgeUnder(6),
  under15Years: requireAgeUnder(15),
  under18Years: requireAgeUnder(18),
  appendix8: hasAppendix8,
  appendix8Severe: context => hasPatientFlag(context, 'appendix8Severe'),
  notAppendix8Severe: context => !hasPatientFlag(context, 'appendix8Severe'),
  severelyIllChild: context => hasAppendix8(context) || 'unknown',
  longVisitAllowed: context =>
    hasAppendix8(context) || context.hasSpecialInstruction,
  frequentVisitsAllowed: context =>
    hasPatientFlag(context, 'appendix7') ||
    hasAppendix8(context) ||
    context.hasSpecialInstruction,
  onceUnlessAppendix7Or8: (context, quantity) =>
    quantity === 1 ||
    hasPatientFlag(context, 'appendix7') ||
    hasAppendix8(context),
  onceUnlessAppendix8: (context, quantity) =>
    quantity === 1 || hasAppendix8(context),
  twentyFourHourConsent: context =>
    hasPatientFlag(context, 'twentyFourHourConsent'),
  noRecentVisit: checkNoRecentVisit,

  twentyFourHourResponse: requireAgencyFlag('twentyFourHourResponse'),
  emergencyResponse: requireAgencyFlag('emergencyResponse'),
  specialManagement: requireAgencyFlag('specialManagement'),
  terminalCare: requireAgencyFlag('terminalCare'),
  enhancedType1: requireAgencyFlag('enhancedType1'),
  enhancedType2: requireAgencyFlag('enhancedType2'),
  enhancedType3: requireAgencyFlag('enhancedType3'),
  notEnhanced: context =>
    !hasAgencyFlag(context, 'enhancedType1', 'enhancedType2', 'enhancedType3'),
  nursingSystem1: requireAgencyFlag('nursingSystem1'),
  nursingSystem2: requireAgencyFlag('nursingSystem2'),
  anyNursingSystem: requireAgencyFlag('nursingSystem1', 'nursingSystem2'),
  serviceSystem1: requireAgencyFlag('serviceSystem1'),
  serviceSystem2: requireAgencyFlag('serviceSystem2'),
} satisfies Record<string, Condition>;
