import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useField } from 'react-final-form';
import { FormTextField } from '../../../components/form/FormTextField';
import {
  parseDateInput,
  YEAR_RANGE,
  type DateInputError,
} from '../../../domain/dateInput';
import { i18n } from '../../../i18n';
import { formatInBothCalendars } from '../patientText';

function describeDateError(error: DateInputError): string {
  const eraValues = 'era' in error && {
    era: i18n.t(`patients.date.era.${error.era}`),
    boundary: formatInBothCalendars(error.boundary),
  };
  return i18n.t(`patients.date.error.${error.cause}`, {
    ...YEAR_RANGE,
    ...error,
    ...eraValues,
  });
}

interface Props {
  name: 'birthDate' | 'instructionStart' | 'instructionEnd';
  required?: boolean;
  placeholder: string;
  /** Runs on a date that exists. */
  validateDate?(date: string): string | undefined;
}

/** A date typed in either calendar, and echoed in both below the field. */
export function DateField({
  name,
  validateDate,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { input } = useField<string>(name, { subscription: { value: true } });
  const typedDate = parseDateInput(input.value).date;
  return (
    <FormTextField
      {...fieldProps}
      name={name}
      label={t(`patients.field.${name}`)}
      hint={typedDate && formatInBothCalendars(typedDate)}
      autoCorrect={false}
      validate={text => {
        const { date, error } = parseDateInput(text);
        return error ? describeDateError(error) : validateDate?.(date);
      }}
    />
  );
}
