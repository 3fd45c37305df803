import { useField } from 'react-final-form';

interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** Shown from the first attempt to submit until the value is corrected. */
  error: string | undefined;
}

/** Keeps '' and null in the form's values, where the default would drop the key. */
function keepValue<Value>(value: Value): Value {
  return value;
}

export function useFormField<Value>(
  name: string,
  validate?: (value: Value) => string | undefined,
): FormField<Value> {
  const { input, meta } = useField<Value>(name, {
    validate,
    allowNull: true,
    parse: keepValue,
    format: keepValue,
    subscription: {
      value: true,
      error: true,
      submitError: true,
      submitFailed: true,
      modifiedSinceLastSubmit: true,
    },
  });
  const serverError = meta.modifiedSinceLastSubmit
    ? undefined
    : meta.submitError;
  return {
    value: input.value,
    setValue: input.onChange,
    error: meta.submitFailed ? (meta.error ?? serverError) : undefined,
  };
}
