import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldFrame';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TextInputHandle } from '../../components/TextBox';
import { showErrorToast, showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { VERIFICATION_CODE_LENGTH } from '../../domain/credentials';
import { describeError } from '../../i18n/errorMessages';
import type { AuthScreenProps } from '../../navigation/routes';
import { useRequestCode, useSubmitCode } from '../../queries/auth';
import { spacing } from '../../theme';
import { CodeInput } from './CodeInput';

export function VerificationScreen({
  navigation,
  route,
}: AuthScreenProps<'Verification'>): ReactElement {
  const { t } = useTranslation();
  const { request, challengeId } = route.params;
  const inputRef = useRef<TextInputHandle>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useSubmitCode(request);
  const resending = useRequestCode();
  const length = VERIFICATION_CODE_LENGTH;

  function clearCode(): void {
    inputRef.current?.clear();
    setCode('');
  }

  function finishPasswordReset(): void {
    showToast(t('auth.passwordReset.done'));
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Welcome' },
        { name: 'SignIn', params: { email: request.email } },
      ],
    });
  }

  function submitCode(value: string): void {
    if (value.length < length) {
      setErrorMessage(t('auth.verification.incomplete', { length }));
      return;
    }
    submission.mutate(
      { challengeId, code: value },
      {
        onSuccess:
          request.purpose === 'passwordReset' ? finishPasswordReset : undefined,
        onError(error) {
          setErrorMessage(describeError(error));
          if (error instanceof ApiError && error.body.fieldErrors) {
            clearCode();
          }
        },
      },
    );
  }

  function changeCode(value: string): void {
    setCode(value);
    setErrorMessage(undefined);
    if (value.length === length && value !== code && !submission.isPending) {
      submitCode(value);
    }
  }

  function resendCode(): void {
    resending.mutate(request, {
      onSuccess(challenge) {
        navigation.setParams(challenge);
        clearCode();
        setErrorMessage(undefined);
        showToast(t('auth.verification.resent'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('auth.verification.title')}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <View style={styles.instruction}>
          <Typography role="heading" variant="title" centered>
            {t('auth.verification.heading')}
          </Typography>
          <Typography color="textMuted" centered>
            {t('auth.verification.instruction', { length })}
          </Typography>
          <Typography variant="button" centered>
            {request.email}
          </Typography>
        </View>
        <CodeInput
          ref={inputRef}
          code={code}
          invalid={Boolean(errorMessage)}
          onChange={changeCode}
        />
        {errorMessage && <FieldError message={errorMessage} />}
        <Button
          compact
          label={t('auth.verification.resend')}
          variant="link"
          loading={resending.isPending}
          onPress={resendCode}
        />
        <Typography variant="caption" color="textMuted" centered>
          {t('auth.verification.help')}
        </Typography>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.verification.submit')}
          loading={submission.isPending}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: spacing.sm, paddingVertical: spacing.lg },
});
