import { useNavigation } from '@react-navigation/native';
import type { SubmissionErrors } from 'final-form';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { normalizeEmail } from '../../domain/credentials';
import type { AuthScreenProps } from '../../navigation/routes';
import { useRequestCode, type CodeRequest } from '../../queries/auth';

interface Props {
  title: string;
  introduction: string;
  /** The purpose, and the initial value of each field. */
  initialRequest: CodeRequest;
  /** Shown below the fields. */
  link?: ReactNode;
  children: ReactNode;
}

/** A form whose submission mails a code and opens the screen that asks for it. */
export function CredentialsForm({
  title,
  introduction,
  initialRequest,
  link,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AuthScreenProps<'SignIn'>['navigation']>();
  const { mutateAsync: requestCode } = useRequestCode();

  async function submitRequest(
    values: CodeRequest,
  ): Promise<SubmissionErrors | void> {
    const request = { ...values, email: normalizeEmail(values.email) };
    try {
      const { challengeId } = await requestCode(request);
      navigation.navigate('Verification', { request, challengeId });
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.body.fieldErrors?.agencyName === 'not_allowed'
      ) {
        return { email: t('auth.signUp.agencyNotAllowed') };
      }
      throw error;
    }
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      initialValues={initialRequest}
      guardsLeaving={initialRequest.purpose === 'signUp'}
      submitLabel={t('auth.sendCode')}
      onSubmit={submitRequest}
    >
      <Typography color="textMuted">{introduction}</Typography>
      <Card>{children}</Card>
      {link}
    </FormScreen>
  );
}
