import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/accountFields';
import type { AuthScreenProps } from '../../navigation/routes';
import { CredentialsForm } from './CredentialsForm';

function ForgotPasswordLink({
  onPress,
}: {
  onPress(email: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm<{ email: string }>();
  return (
    <Button
      compact
      label={t('auth.signIn.forgotPassword')}
      variant="link"
      onPress={() => onPress(form.getState().values.email)}
    />
  );
}

export function SignInScreen({
  navigation,
  route,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CredentialsForm
      title={t('auth.signIn.title')}
      introduction={t('auth.signIn.introduction')}
      initialRequest={{
        purpose: 'signIn',
        email: route.params?.email ?? '',
        password: '',
      }}
      link={
        <ForgotPasswordLink
          onPress={email => navigation.navigate('PasswordReset', { email })}
        />
      }
    >
      <EmailField />
      <PasswordField label={t('auth.field.password')} />
    </CredentialsForm>
  );
}
