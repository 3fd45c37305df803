import { useFormState } from 'react-final-form';
import { LIMITS } from '../../../api/constraints.generated';
import type { Visit, VisitType } from '../../../api/schema.generated';
import { toIsoString } from '../../../domain/calendar';
import { parseDuration } from '../../../domain/schedule/duration';
import type { VisitSlot } from '../../../domain/schedule/visit';

export type SeriesScope = 'single' | 'following';

type VisitFields = VisitSlot & Pick<Visit, 'visitType'>;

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

export function toFormValues(
  visit: VisitFields & Pick<Visit, 'patientId' | 'patientName'>,
): VisitFormValues {
  return {
    patientId: visit.patientId,
    patientName: visit.patientName,
    staffId: visit.staffId,
    start: toIsoString(visit.start),
    durationMin: String(visit.durationMin),
    visitType: visit.visitType,
    repeatWeeks: 1,
    scope: 'single',
  };
}

/** Returns the visit's fields as entered. An invalid duration, which blocks saving, counts as the shortest. */
export function toVisitFields(values: VisitFormValues): VisitFields {
  const { staffId, start, visitType } = values;
  const durationMin =
    parseDuration(values.durationMin) ?? LIMITS.VisitInput.durationMin.minimum;
  return { staffId, start, durationMin, visitType };
}
