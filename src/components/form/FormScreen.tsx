import type { SubmissionErrors, ValidationErrors } from 'final-form';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Form, useForm, useFormState } from 'react-final-form';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { LeaveGuard } from '../LeaveGuard';
import { Screen, ScreenFooter } from '../Screen';
import { FormBody } from './FormBody';
import { toSubmissionErrors } from './submissionErrors';

interface LayoutProps {
  header: ReactNode;
  submitLabel: string;
  /** Called once `onSubmit` has succeeded and leaving is no longer guarded: navigate here. */
  onSubmitted?(): void;
  /** Whether leaving with unsaved input asks first. Defaults to true, which needs a navigator. */
  guardsLeaving?: boolean;
  /** Shown above the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

function FormLayout({
  header,
  submitLabel,
  onSubmitted,
  guardsLeaving = true,
  footer,
  children,
}: LayoutProps): ReactElement {
  const form = useForm();
  const [failureCount, setFailureCount] = useState(0);
  const {
    dirty,
    submitting,
    submitSucceeded,
    submitError,
    modifiedSinceLastSubmit,
  } = useFormState({
    subscription: {
      dirty: true,
      submitting: true,
      submitSucceeded: true,
      submitError: true,
      modifiedSinceLastSubmit: true,
    },
  });

  const notifySubmitted = useEffectEvent(() => onSubmitted?.());
  useEffect(() => {
    if (submitSucceeded) {
      notifySubmitted();
    }
  }, [submitSucceeded]);

  async function submitForm(): Promise<void> {
    await form.submit();
    if (form.getState().submitFailed) {
      setFailureCount(count => count + 1);
    }
  }

  return (
    <Screen>
      {header}
      <FormBody failureCount={failureCount}>{children}</FormBody>
      <ScreenFooter>
        {submitError && !modifiedSinceLastSubmit && (
          <Banner tone="danger" message={submitError} />
        )}
        {footer}
        <Button label={submitLabel} loading={submitting} onPress={submitForm} />
      </ScreenFooter>
      {guardsLeaving && (
        <LeaveGuard enabled={Boolean(dirty) && !submitSucceeded} />
      )}
    </Screen>
  );
}

interface FormScreenProps<Values> extends LayoutProps {
  /** Read once, so a refetch never replaces what was typed. */
  initialValues: Values;
  /** Returns translated messages by field name. */
  validate?(values: Values): ValidationErrors;
  /**
   * `changes` holds the values that differ from `initialValues`. A thrown error is shown at its
   * fields or above the button. May also return final-form's submission errors.
   */
  onSubmit(
    values: Values,
    changes: Partial<Values>,
  ): Promise<SubmissionErrors | void>;
}

function pickChanges<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof Values],
    ),
  ) as Partial<Values>;
}

/** A screen that holds one form, with a sticky submit button. */
export function FormScreen<Values extends object>({
  initialValues,
  validate,
  onSubmit,
  ...layout
}: FormScreenProps<Values>): ReactElement {
  const [capturedValues] = useState(initialValues);
  return (
    <Form<Values>
      initialValues={capturedValues}
      subscription={{}}
      validate={validate}
      onSubmit={(values, form) =>
        onSubmit(values, pickChanges(values, capturedValues)).catch(error =>
          toSubmissionErrors(error, form.getRegisteredFields()),
        )
      }
      render={() => <FormLayout {...layout} />}
    />
  );
}
