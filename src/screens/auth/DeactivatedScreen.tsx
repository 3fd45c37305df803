import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MessageScreen } from '../../components/MessageScreen';
import { useSession } from '../../queries/session';
import type { UnsentWork } from '../../sync/outbox/summary';

/** Shows how much is unsent but none of its content, which this person may no longer read. */
export function DeactivatedScreen({
  unsentWork,
}: {
  unsentWork: UnsentWork;
}): ReactElement {
  const { t } = useTranslation();
  const { signOut, expireSession } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = unsentWork.visitCount + unsentWork.draftCount;
  const hasUnsentWork = unsentCount > 0;
  return (
    <MessageScreen
      icon={UserX}
      title={t('auth.deactivated.title')}
      message={t('auth.deactivated.message')}
      notice={
        hasUnsentWork && (
          <Banner
            message={t('auth.deactivated.unsentWork', { value: unsentCount })}
          />
        )
      }
    >
      <Button
        label={t('auth.signOut')}
        onPress={hasUnsentWork ? () => setIsConfirming(true) : signOut}
      />
      {hasUnsentWork && (
        <Button
          label={t('auth.deactivated.signInAgain')}
          variant="link"
          onPress={expireSession}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('auth.deactivated.confirmTitle')}
          message={t('auth.deactivated.confirmMessage')}
          confirmLabel={t('auth.deactivated.confirm')}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </MessageScreen>
  );
}
