import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/form/accountFields';
import type { AuthScreenProps } from '../../navigation/routes';
import { CredentialsForm } from './CredentialsForm';

export function PasswordResetScreen({
  route,
}: AuthScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CredentialsForm
      title={t('auth.passwordReset.title')}
      introduction={t('auth.passwordReset.introduction')}
      initialRequest={{
        purpose: 'passwordReset',
        email: route.params.email,
        password: '',
      }}
    >
      <EmailField />
      <PasswordField isNew label={t('auth.field.newPassword')} />
    </CredentialsForm>
  );
}
