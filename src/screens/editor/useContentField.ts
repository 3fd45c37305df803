import { createContext, useContext } from 'react';
import { useField } from 'react-final-form';
import type { FieldErrorCode } from '../../api/schema.generated';
import type { RecordContent } from '../../domain/recordContent';
import type { VitalName } from '../../domain/vitals';
import type { Draft } from '../../sync/drafts/draft';

export type EditorValues = RecordContent &
  Pick<Draft, 'photos' | 'hasDefaultTimes'>;

type FieldValues = Omit<EditorValues, 'vitals'> &
  Record<`vitals.${VitalName}`, number | null>;

/** The field errors with which the server refused the form's initial values, keyed by dotted path. */
export const RefusedFieldsContext = createContext<
  Record<string, FieldErrorCode> | undefined
>(undefined);

interface ContentField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** An invalid value is reported at once, and a missing one from the first attempt to submit. */
  errorCode: FieldErrorCode | undefined;
}

/**
 * Subscribes to one field of the record. Call it only in a component that mounts with the form:
 * react-final-form resets a field that registers later to its initial value.
 */
export function useContentField<Name extends keyof FieldValues>(
  name: Name,
): ContentField<FieldValues[Name]> {
  const refusedFields = useContext(RefusedFieldsContext);
  const { input, meta } = useField<FieldValues[Name]>(name, {
    allowNull: true,
    parse: value => value,
    format: value => value ?? null,
    subscription: { value: true, error: true, submitFailed: true, dirty: true },
  });
  const [, refusedCode] =
    Object.entries(refusedFields ?? {}).find(([path]) =>
      `${path}.`.startsWith(`${name}.`),
    ) ?? [];
  const isDeferred = meta.error === 'required' && !meta.submitFailed;
  return {
    value: input.value,
    setValue: input.onChange,
    errorCode:
      (isDeferred ? undefined : meta.error) ??
      (meta.dirty ? undefined : refusedCode),
  };
}
