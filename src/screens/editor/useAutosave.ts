import throttle from 'lodash.throttle';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-final-form';
import { useServices } from '../../services/ServicesContext';
import type { EditorValues } from './useContentField';

/** With the write itself, a killed app loses less than a second of input. */
const AUTOSAVE_INTERVAL_MS = 500;

/**
 * Passes the form's values to `storeValues` after each change, throttled, and at once when the app
 * leaves the foreground. An untouched form stores nothing. Returns whether the last write failed.
 */
export function useAutosave(
  storeValues: (values: EditorValues) => Promise<void>,
): boolean {
  const form = useForm<EditorValues>();
  const { lifecycle } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const storeCurrentValues = useEffectEvent(() => {
    storeValues(form.getState().values).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  });

  useEffect(() => {
    const scheduleWrite = throttle(
      () => storeCurrentValues(),
      AUTOSAVE_INTERVAL_MS,
    );
    const initialValues = form.getState().values;
    const unsubscribeForm = form.subscribe(
      ({ values }) => {
        if (values !== initialValues) {
          scheduleWrite();
        }
      },
      { values: true },
    );
    const unsubscribeLifecycle = lifecycle.subscribe(() =>
      scheduleWrite.flush(),
    );
    return () => {
      unsubscribeForm();
      unsubscribeLifecycle();
      scheduleWrite.cancel();
    };
  }, [form, lifecycle]);

  return hasFailed;
}
