import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { UnreachableError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';
import { LOCK_TIMEOUT_MINUTES } from '../../domain/appLock';
import { describeError } from '../../i18n/errorMessages';
import { useReturnToSignIn } from '../../queries/auth';

interface Props {
  /** False when the phone has no passcode, or it changed since signing in. */
  canUnlock: boolean;
  onUnlock(): void;
}

export function LockScreen({ canUnlock, onUnlock }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate: returnToSignIn, isPending, error } = useReturnToSignIn();

  // Neither the keyboard nor Android's back button may reach the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <MessageScreen
      icon={Lock}
      title={t('auth.lock.title')}
      message={
        canUnlock
          ? t('auth.lock.message', { minutes: LOCK_TIMEOUT_MINUTES })
          : t('auth.lock.unavailable')
      }
      notice={
        error && (
          <Banner
            tone="danger"
            message={
              error instanceof UnreachableError
                ? t('auth.lock.offline')
                : describeError(error)
            }
          />
        )
      }
    >
      {canUnlock && <Button label={t('auth.lock.unlock')} onPress={onUnlock} />}
      <Button
        label={t('auth.lock.signIn')}
        variant={canUnlock ? 'link' : 'primary'}
        loading={isPending}
        onPress={returnToSignIn}
      />
    </MessageScreen>
  );
}
