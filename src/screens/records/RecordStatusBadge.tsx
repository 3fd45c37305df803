import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordStatus, VisitRecord } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { useUnsentRecordIds } from '../../queries/outbox';

const APPEARANCES: Record<
  RecordStatus,
  Omit<ComponentProps<typeof Badge>, 'label'>
> = {
  draft: { tone: 'warning' },
  submitted: { tone: 'info' },
  locked: { tone: 'neutral', icon: Lock },
};

/** An unsent write takes the place of the status, since colleagues cannot see it yet. */
export function RecordStatusBadge({
  record,
}: {
  record: VisitRecord;
}): ReactElement {
  const { t } = useTranslation();
  const isPending = useUnsentRecordIds().has(record.id);
  if (record.voiding) {
    return <Badge label={t('records.voided')} tone="danger" icon={Ban} />;
  }
  if (isPending) {
    return (
      <Badge label={t('records.pending')} tone="warning" icon={CloudUpload} />
    );
  }
  return (
    <Badge
      label={t(`common.recordStatus.${record.status}`)}
      {...APPEARANCES[record.status]}
    />
  );
}
