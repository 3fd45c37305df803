import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import {
  DisplayNameField,
  EmailField,
  PasswordField,
} from '../../components/form/accountFields';
import { FormTextField } from '../../components/form/FormTextField';
import type { AuthScreenProps } from '../../navigation/routes';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen({
  route,
}: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { registersAgency } = route.params;
  const subject = registersAgency ? 'agency' : 'account';
  return (
    <CredentialsForm
      title={t(`auth.signUp.${subject}Title`)}
      introduction={t(`auth.signUp.${subject}Introduction`)}
      initialRequest={{
        purpose: 'signUp',
        displayName: '',
        email: '',
        password: '',
      }}
    >
      {registersAgency && (
        <FormTextField
          required
          name="agencyName"
          label={t('auth.field.agencyName')}
          placeholder={t('auth.field.agencyNamePlaceholder')}
          limits={LIMITS.SignUpInput.agencyName}
        />
      )}
      <DisplayNameField autoComplete="name" />
      <EmailField />
      <PasswordField isNew label={t('auth.field.password')} />
    </CredentialsForm>
  );
}
