import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Card, RowsCard } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { countMinutesBetween, getTokyoDate } from '../../domain/calendar';
import { isBlank } from '../../domain/text';
import {
  formatFullDate,
  formatMinutes,
  formatRange,
  formatTime,
  joinParts,
} from '../../i18n/formatters';
import { useStaffName } from '../../queries/staff';
import { BillingSummary } from '../billing/BillingSummary';
import { formatEnd } from '../editor/describeContent';
import { PhotoGallery } from '../photos/PhotoGallery';
import { VitalTiles } from './VitalTiles';

function VisitCard({ record }: { record: VisitRecord }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { startedAt, endedAt, billingFacts } = record;
  return (
    <RowsCard>
      <InfoRow label={t('records.detail.visit')}>
        {joinParts(
          formatFullDate(getTokyoDate(startedAt)),
          t(`common.visitType.${record.visitType}`),
        )}
      </InfoRow>
      <InfoRow label={t('records.detail.time')}>
        {joinParts(
          formatRange(formatTime(startedAt), formatEnd(startedAt, endedAt)),
          endedAt && formatMinutes(countMinutesBetween(startedAt, endedAt)),
        )}
      </InfoRow>
      <InfoRow label={t('records.detail.author')}>
        <Typography variant="label">{getStaffName(record.authorId)}</Typography>
        {billingFacts && (
          <Typography variant="caption" color="textMuted">
            {t(`common.profession.${billingFacts.profession}`)}
          </Typography>
        )}
      </InfoRow>
    </RowsCard>
  );
}

/** A record's content, read-only. */
export function RecordSections({
  record,
}: {
  record: VisitRecord;
}): ReactElement {
  const { t } = useTranslation();
  const hasBody = !isBlank(record.body);
  return (
    <>
      <VisitCard record={record} />
      <SectionTitle title={t('records.detail.vitals')} />
      <VitalTiles vitals={record.vitals} />
      <SectionTitle title={t('records.detail.body')} />
      <Card>
        <Typography selectable color={hasBody ? 'text' : 'textMuted'}>
          {hasBody ? record.body : t('records.noText')}
        </Typography>
      </Card>
      {!isBlank(record.handoverNote) && (
        <Banner
          icon={Pin}
          message={t('patients.handover', { note: record.handoverNote })}
        />
      )}
      {record.photos.length > 0 && (
        <>
          <SectionTitle title={t('records.detail.photos')} />
          <PhotoGallery record={record} />
        </>
      )}
      {record.billingEntries.length > 0 && (
        <>
          <SectionTitle title={t('records.detail.billing')} />
          <BillingSummary entries={record.billingEntries} />
        </>
      )}
    </>
  );
}
