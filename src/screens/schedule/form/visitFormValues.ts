import { useFormState } from 'react-final-form';
import { LIMITS } from '../../../api/constraints.generated';
import type { VisitType } from '../../../api/schema.generated';
import { parseDuration } from '../../../domain/schedule/duration';
import type { VisitSlot } from '../../../domain/schedule/visit';

export type SeriesScope = 'single' | 'following';

/** Named as the API's properties, so that the server's field errors reach their fields. */
export interface VisitFormValues {
  /** Empty until a patient is chosen. */
  patientId: string;
  patientName: string;
  staffId: string;
  start: string;
  /** As typed. */
  durationMin: string;
  visitType: VisitType;
  repeatWeeks: number;
  scope: SeriesScope;
}

export function useVisitFormValues(): VisitFormValues {
  const { values } = useFormState<VisitFormValues>({
    subscription: { values: true },
  });
  return values as VisitFormValues;
}

/** Returns the visit's fields as entered. An invalid duration, which blocks saving, counts as the shortest. */
export function toVisitFields(
  values: VisitFormValues,
): VisitSlot & { visitType: VisitType } {
  const { staffId, start, visitType } = values;
  const durationMin =
    parseDuration(values.durationMin) ?? LIMITS.VisitInput.durationMin.minimum;
  return { staffId, start, durationMin, visitType };
}
