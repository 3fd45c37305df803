import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { findHandover } from '../../domain/handover';
import { useRecentRecords } from '../../queries/records';

interface Props {
  patientId: string;
  /** The visit being shown, whose own note is for the visit after it. */
  excludedVisitId?: string;
  onOpenRecord?(recordId: string): void;
}

/** The note that the latest visit left for the next; renders nothing without one. */
export function HandoverBanner({
  patientId,
  excludedVisitId,
  onOpenRecord,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: records = [] } = useRecentRecords(patientId);
  const record = findHandover(records, excludedVisitId);
  return record ? (
    <Banner
      icon={Pin}
      message={t('patients.handover', { note: record.handoverNote })}
      onPress={onOpenRecord && (() => onOpenRecord(record.id))}
    />
  ) : null;
}
