import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import type { Patient, VisitType } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { RowsCard } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { showErrorToast } from '../../../components/toast';
import { Typography } from '../../../components/Typography';
import { getTokyoDate, toIsoString } from '../../../domain/calendar';
import { isVisitOpen } from '../../../domain/schedule/visit';
import { useNow } from '../../../hooks/useNow';
import { formatMinutes } from '../../../i18n/formatters';
import { useProfile } from '../../../queries/session';
import { usePatientVisits, useVisitWriter } from '../../../queries/visits';
import { PatientVisitRow } from './PatientVisitRow';

/** The planned length decides the long-term care fee class. */
const DURATION_CHOICES_MIN = [30, 40, 60, 90];
const DEFAULT_DURATION_MIN = 60;

interface Props {
  patient: Patient;
  onSelect(visitId: string): void;
  onClose(): void;
}

/** Offers the open visits of yesterday and today, or creates a visit that starts now. */
export function NewRecordSheet({
  patient,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const profile = useProfile();
  const visitWriter = useVisitWriter();
  const { data: visits, error } = usePatientVisits(patient.id);
  const [visitType, setVisitType] = useState<VisitType>(
    profile.profession === 'therapist' ? 'rehab' : 'regular',
  );
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const creation = useMutation({
    mutationFn: () =>
      visitWriter.createVisit(
        {
          patientId: patient.id,
          staffId: profile.id,
          start: toIsoString(nowMs),
          durationMin,
          visitType,
        },
        patient.name,
      ),
    onSuccess: ({ visit }) => onSelect(visit.id),
    onError: showErrorToast,
  });
  const openVisits = (visits ?? []).filter(
    visit =>
      isVisitOpen(visit) && getTokyoDate(visit.start) <= getTokyoDate(nowMs),
  );

  return (
    <Sheet
      title={t('patients.newRecord.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('patients.newRecord.startNow')}
          variant={openVisits.length > 0 ? 'secondary' : 'primary'}
          loading={creation.isPending}
          onPress={creation.mutate}
        />
      }
    >
      {!visits && !error && <Skeleton cardCount={1} />}
      {!visits && error && (
        <Typography color="textMuted">
          {t('patients.newRecord.visitsUnknown')}
        </Typography>
      )}
      {visits && openVisits.length === 0 && (
        <Typography color="textMuted">
          {t('patients.newRecord.noOpenVisits')}
        </Typography>
      )}
      {openVisits.length > 0 && (
        <RowsCard>
          {openVisits.map(visit => (
            <PatientVisitRow
              key={visit.id}
              visit={visit}
              onPress={() => onSelect(visit.id)}
            />
          ))}
        </RowsCard>
      )}
      <SectionTitle title={t('patients.newRecord.unplanned')} />
      <SegmentedControl<VisitType>
        label={t('patients.newRecord.type')}
        options={ENUM_VALUES.VisitType.map(value => ({
          value,
          label: t(`common.visitType.${value}`),
        }))}
        value={visitType}
        onChange={setVisitType}
      />
      <SegmentedControl<number>
        label={t('patients.newRecord.duration')}
        options={DURATION_CHOICES_MIN.map(value => ({
          value,
          label: formatMinutes(value),
        }))}
        value={durationMin}
        onChange={setDurationMin}
      />
    </Sheet>
  );
}
