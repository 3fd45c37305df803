import type { AgencyFlag } from '../api/schema.generated';

/** An agency notifies at most one level of each of these additions. */
export const AGENCY_FLAG_LEVELS = {
  enhancedType: ['enhancedType1', 'enhancedType2', 'enhancedType3'],
  nursingSystem: ['nursingSystem1', 'nursingSystem2'],
  serviceSystem: ['serviceSystem1', 'serviceSystem2'],
} as const satisfies Record<string, AgencyFlag[]>;

export type LeveledAddition = keyof typeof AGENCY_FLAG_LEVELS;

/** Returns `flags` with `selectedFlag` as the only one of `alternatives`, or with none of them. */
export function selectAgencyFlag(
  flags: AgencyFlag[],
  alternatives: readonly AgencyFlag[],
  selectedFlag: AgencyFlag | undefined,
): AgencyFlag[] {
  const otherFlags = flags.filter(flag => !alternatives.includes(flag));
  return selectedFlag ? [...otherFlags, selectedFlag] : otherFlags;
}
