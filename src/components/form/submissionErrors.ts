import { FORM_ERROR, setIn, type SubmissionErrors } from 'final-form';
import { ApiError } from '../../api/errors';
import { describeError, describeFieldError } from '../../i18n/errorMessages';

/** Puts the server's field errors at `fieldNames`; anything else becomes the form's error. */
export function toSubmissionErrors(
  error: unknown,
  fieldNames: string[],
): SubmissionErrors {
  const fieldErrors =
    error instanceof ApiError ? error.body.fieldErrors : undefined;
  let errors: object | undefined;
  for (const [path, code] of Object.entries(fieldErrors ?? {})) {
    const fieldName = fieldNames.find(
      name => path === name || path.startsWith(`${name}.`),
    );
    if (fieldName) {
      errors = setIn(errors ?? {}, fieldName, describeFieldError(code));
    }
  }
  return errors ?? { [FORM_ERROR]: describeError(error) };
}
