import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSession } from '../../queries/session';
import type { UnreadableWorkError } from '../../sync/workStore';

interface Props {
  error: UnreadableWorkError;
  onClose(): void;
}

/** Confirms erasing the drafts and outbox items that do not decrypt, and says how many they are. */
export function UnreadableWorkSheet({
  error: { itemCount, draftCount },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { eraseUnreadableWork } = useSession();
  return (
    <ConfirmSheet
      destructive
      title={t('sync.unreadable.confirmTitle')}
      message={t('sync.unreadable.confirmMessage')}
      confirmLabel={t('sync.unreadable.confirm')}
      onConfirm={() => {
        onClose();
        void eraseUnreadableWork();
      }}
      onCancel={onClose}
    >
      {itemCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('sync.signOut.waiting', { value: itemCount })}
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
