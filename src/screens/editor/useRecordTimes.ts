import type { FormApi } from 'final-form';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-final-form';
import type { FieldErrorCode, Visit } from '../../api/schema.generated';
import {
  getRescheduledTimes,
  isRescheduled,
  type ActualTimes,
} from '../../domain/visitTimes';
import { useServices } from '../../services/ServicesContext';
import { useContentField, type EditorValues } from './useContentField';

interface RecordTimes {
  times: ActualTimes;
  errorCode: FieldErrorCode | undefined;
  /** Applies the user's choice, after which the times no longer follow the visit. */
  setTimes(changes: Partial<ActualTimes>): void;
}

function changeTimes(
  form: FormApi<EditorValues>,
  { startedAt, endedAt }: ActualTimes,
  hasDefaultTimes: boolean,
): void {
  form.batch(() => {
    form.change('startedAt', startedAt);
    form.change('endedAt', endedAt);
    form.change('hasDefaultTimes', hasDefaultTimes);
  });
}

/** Subscribes to the record's times. `initialVisit` is the visit that their initial values were made for. */
export function useRecordTimes(visit: Visit, initialVisit: Visit): RecordTimes {
  const form = useForm<EditorValues>();
  const { clock } = useServices();
  const start = useContentField('startedAt');
  const end = useContentField('endedAt');
  const previousVisit = useRef(initialVisit);
  const times = { startedAt: start.value, endedAt: end.value };

  useEffect(() => {
    const { values } = form.getState();
    if (values.hasDefaultTimes && isRescheduled(previousVisit.current, visit)) {
      changeTimes(
        form,
        getRescheduledTimes(values, visit, clock.getTime()),
        true,
      );
    }
    previousVisit.current = visit;
  }, [clock, form, visit]);

  return {
    times,
    errorCode: start.errorCode ?? end.errorCode,
    setTimes: changes => changeTimes(form, { ...times, ...changes }, false),
  };
}
