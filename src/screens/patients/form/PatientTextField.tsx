import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/constraints.generated';
import { FormTextField } from '../../../components/form/FormTextField';
import { parsePhoneNumber } from '../../../domain/phone';
import { describeFieldError } from '../../../i18n/errorMessages';
import type { PatientFormValues } from './formValues';

type TextFieldName = keyof typeof LIMITS.PatientInput &
  {
    [Name in keyof PatientFormValues]-?: PatientFormValues[Name] extends string
      ? Name
      : never;
  }[keyof PatientFormValues];

interface Props extends Omit<ComponentProps<typeof FormTextField>, 'label'> {
  name: TextFieldName;
}

/** Takes its label and limits from `name`. Autofill is off: the data is not the phone owner's. */
export function PatientTextField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t(`patients.field.${props.name}`)}
      limits={LIMITS.PatientInput[props.name]}
      autoComplete="off"
      {...props}
    />
  );
}

export function PhoneField({
  name,
}: {
  name: 'phone' | 'doctorPhone';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PatientTextField
      name={name}
      inputMode="tel"
      placeholder={t('patients.form.phoneExample')}
      validate={text =>
        parsePhoneNumber(text) ? undefined : describeFieldError('invalid_phone')
      }
    />
  );
}
