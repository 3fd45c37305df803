import type {
  BillingCode,
  BillingEntryInput,
  BillingUnit,
  InsuranceType,
} from '../../api/schema.generated';
import { groupBy } from '../groupBy';

export const INSURANCE_UNITS: Record<InsuranceType, BillingUnit> = {
  medical: 'yen',
  longTermCare: 'points',
};

/** The families of the fee table that a rule refers to by name. */
export const FAMILIES = {
  dailyFee: 'dailyFee',
  therapy: 'therapy',
  serviceSystem: 'serviceSystem',
  prolongedTherapy: 'prolongedTherapy',
  jointGuidance: 'jointDischargeGuidance',
  careJointGuidance: 'careJointDischargeGuidance',
  specialManagementGuidance: 'specialManagementGuidance',
  dischargeDayGuidance: 'dischargeDayGuidance',
} as const;

export interface FeeTable {
  codes: ReadonlyMap<string, BillingCode>;
  /** The variants of each family. Families and variants are in display order. */
  families: Record<InsuranceType, BillingCode[][]>;
}

export interface BillingItem {
  code: BillingCode;
  quantity: number;
}

export function createFeeTable(codes: BillingCode[]): FeeTable {
  const listFamilies = (insuranceType: InsuranceType): BillingCode[][] => [
    ...groupBy(
      codes.filter(code => code.insuranceType === insuranceType),
      code => code.family,
    ).values(),
  ];
  return {
    codes: new Map(codes.map(code => [code.code, code])),
    families: {
      medical: listFamilies('medical'),
      longTermCare: listFamilies('longTermCare'),
    },
  };
}

/** Omits entries whose code is not in `feeTable`. */
export function toItems(
  feeTable: FeeTable,
  entries: readonly BillingEntryInput[],
): BillingItem[] {
  return entries
    .map(({ code, quantity }) => ({ code: feeTable.codes.get(code), quantity }))
    .filter((item): item is BillingItem => item.code !== undefined);
}

export function toEntries(items: readonly BillingItem[]): BillingEntryInput[] {
  return items.map(({ code, quantity }) => ({ code: code.code, quantity }));
}

export function isMonthly(code: BillingCode): boolean {
  return code.frequencyLimits.some(limit => limit.period === 'month');
}

export function isPerDischarge({ family }: BillingCode): boolean {
  return (
    family === FAMILIES.jointGuidance ||
    family === FAMILIES.careJointGuidance ||
    family === FAMILIES.dischargeDayGuidance
  );
}

export function isCharged({ code }: BillingItem): boolean {
  return code.group !== 'noCharge';
}
