import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { describeError } from '../../i18n/errorMessages';
import { useSession } from '../../queries/session';

export function StartupFailureScreen({
  error,
}: {
  error: Error;
}): ReactElement {
  const { t } = useTranslation();
  const { refreshProfile, expireSession } = useSession();
  const retry = useMutation({ mutationFn: refreshProfile });
  return (
    <MessageScreen
      icon={CircleAlert}
      title={t('auth.startupFailure.title')}
      message={describeError(error)}
    >
      <Button
        label={t('common.retry')}
        loading={retry.isPending}
        onPress={retry.mutate}
      />
      <Button
        label={t('auth.lock.signIn')}
        variant="link"
        onPress={expireSession}
      />
    </MessageScreen>
  );
}
