import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Patient } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { Typography } from '../../../components/Typography';
import { useToday } from '../../../hooks/useNow';
import { formatFullDate, joinParts } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { AllergyBadge } from '../AllergyBadge';
import { PatientStatusBadge } from '../PatientStatusBadge';
import { formatAge, formatEraDate } from '../patientText';
import { CallButton } from './CallButton';
import { DetailRow } from './DetailRow';

/** What a nurse checks at the door. */
export function SummaryCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(patient.birthDate, useToday());
  return (
    <RowsCard>
      <View style={styles.header}>
        <View style={styles.text}>
          <Typography variant="button">
            {joinParts(
              age,
              patient.sex && t(`patients.sex.${patient.sex}`),
              patient.careLevel && t(`common.careLevel.${patient.careLevel}`),
            )}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {joinParts(
              t('patients.bornOn', {
                eraDate: formatEraDate(patient.birthDate),
                date: formatFullDate(patient.birthDate),
              }),
              t(`common.insuranceType.${patient.insuranceType}`),
            )}
          </Typography>
          <PatientStatusBadge status={patient.status} />
        </View>
        {patient.phone !== '' && (
          <CallButton name={patient.name} phoneNumber={patient.phone} />
        )}
      </View>
      <DetailRow
        label={t('patients.field.diagnosis')}
        text={patient.diagnosis}
      />
      {patient.allergies === '' ? (
        <DetailRow label={t('patients.field.allergies')} text="" />
      ) : (
        <InfoRow label={t('patients.field.allergies')}>
          <AllergyBadge allergies={patient.allergies} />
        </InfoRow>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
