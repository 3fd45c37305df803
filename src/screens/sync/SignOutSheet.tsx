import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useUnsentWork } from '../../queries/outbox';
import { useSession } from '../../queries/session';

/** Confirms signing out, and says what unsent work that would erase. */
export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { visitCount, draftCount } = useUnsentWork();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasUnsentWork = visitCount + draftCount > 0;

  return (
    <ConfirmSheet
      title={t('sync.signOut.title')}
      message={t(`sync.signOut.${hasUnsentWork ? 'unsentMessage' : 'message'}`)}
      confirmLabel={t(
        `sync.signOut.${hasUnsentWork ? 'confirmErase' : 'confirm'}`,
      )}
      destructive={hasUnsentWork}
      loading={isSigningOut}
      onConfirm={() => {
        setIsSigningOut(true);
        void signOut();
      }}
      onCancel={onClose}
    >
      {visitCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('sync.signOut.waiting', { value: visitCount })}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon={PencilLine}
          message={t('sync.signOut.drafts', { value: draftCount })}
        />
      )}
    </ConfirmSheet>
  );
}
