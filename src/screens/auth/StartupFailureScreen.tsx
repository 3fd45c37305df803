import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { describeError } from '../../i18n/errorMessages';
import { useReturnToSignIn } from '../../queries/auth';
import { useSession } from '../../queries/session';
import { UnreadableWorkError } from '../../sync/workStore';
import { UnreadableWorkSheet } from '../sync/UnreadableWorkSheet';

export function StartupFailureScreen({
  error,
}: {
  error: Error;
}): ReactElement {
  const { t } = useTranslation();
  const { refreshProfile } = useSession();
  const retry = useMutation({ mutationFn: refreshProfile });
  const returnToSignIn = useReturnToSignIn();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnreadable = error instanceof UnreadableWorkError;
  return (
    <MessageScreen
      icon={CircleAlert}
      title={t('auth.startupFailure.title')}
      message={
        isUnreadable ? t('sync.unreadable.message') : describeError(error)
      }
      notice={
        returnToSignIn.error && (
          <Banner
            tone="danger"
            message={
              returnToSignIn.error instanceof UnreachableError
                ? t('auth.lock.offline')
                : describeError(returnToSignIn.error)
            }
          />
        )
      }
    >
      {isUnreadable && (
        <Button
          label={t('sync.unreadable.erase')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        label={t('common.retry')}
        variant={isUnreadable ? 'secondary' : 'primary'}
        loading={retry.isPending}
        onPress={retry.mutate}
      />
      <Button
        label={t('auth.lock.signIn')}
        variant="link"
        loading={returnToSignIn.isPending}
        onPress={returnToSignIn.mutate}
      />
      {isUnreadable && isConfirming && (
        <UnreadableWorkSheet
          error={error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </MessageScreen>
  );
}
