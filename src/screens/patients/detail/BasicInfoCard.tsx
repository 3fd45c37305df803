import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { groupInstructionPeriods } from '../../../domain/instruction';
import type { PatientFieldName } from '../../../domain/patientEdit';
import { useToday } from '../../../hooks/useNow';
import { useStaffName } from '../../../queries/staff';
import {
  formatPatientField,
  formatPeriod,
  formatPeriods,
} from '../patientText';
import { DetailRow } from './DetailRow';
import { EarlierPeriodsRow } from './EarlierPeriodsRow';

export function BasicInfoCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const getStaffName = useStaffName();
  const currentSpecialPeriods = patient.specialInstructions.filter(
    ({ end }) => end >= today,
  );
  const { current, upcoming, earlier } = groupInstructionPeriods(
    patient,
    today,
  );

  function getRowProps(name: PatientFieldName): {
    label: string;
    text: string;
  } {
    return {
      label: t(`patients.field.${name}`),
      text: formatPatientField(patient, name, getStaffName),
    };
  }

  return (
    <RowsCard>
      <DetailRow
        label={t('patients.instruction.period')}
        text={formatPeriod(current.start, current.end)}
      />
      {upcoming.length > 0 && (
        <DetailRow
          label={t('patients.instruction.upcomingPeriods')}
          text={formatPeriods(upcoming)}
        />
      )}
      {currentSpecialPeriods.length > 0 && (
        <DetailRow
          label={t('patients.field.specialInstructions')}
          text={formatPeriods(currentSpecialPeriods)}
        />
      )}
      {earlier.length > 0 && <EarlierPeriodsRow periods={earlier} />}
      <DetailRow {...getRowProps('address')} />
      <DetailRow {...getRowProps('birthDate')} />
      <DetailRow {...getRowProps('assignedStaffIds')} />
      {patient.billingFlags.length > 0 && (
        <DetailRow {...getRowProps('billingFlags')} />
      )}
      {patient.notes !== '' && <DetailRow {...getRowProps('notes')} />}
    </RowsCard>
  );
}
