import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Patient } from '../../../api/schema.generated';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { getTokyoDate } from '../../../domain/calendar';
import { useToday } from '../../../hooks/useNow';
import {
  formatDateTime,
  formatTime,
  joinParts,
} from '../../../i18n/formatters';
import { sizes, spacing } from '../../../theme';
import { InstructionBadge } from '../InstructionWarning';
import { PatientStatusBadge } from '../PatientStatusBadge';
import { formatAge } from '../patientText';

function NextVisit({
  start,
  today,
}: {
  start: string | null;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  if (start === null) {
    return (
      <Typography variant="caption" color="textMuted">
        {t('patients.list.noNextVisit')}
      </Typography>
    );
  }
  return (
    <View style={styles.nextVisit}>
      <Icon source={Clock} size={sizes.iconSmall} />
      <Typography variant="label" color="primary" style={styles.shrinking}>
        {getTokyoDate(start) === today
          ? t('patients.todayAt', { time: formatTime(start) })
          : formatDateTime(start)}
      </Typography>
    </View>
  );
}

interface Props {
  patient: Patient;
  onSelect(patient: Patient): void;
}

export const PatientRow = memo(function PatientRowContent({
  patient,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card onPress={() => onSelect(patient)} style={styles.card}>
      <Avatar name={patient.name} />
      <View style={styles.text}>
        <View style={styles.names}>
          <Typography variant="heading" style={styles.shrinking}>
            {patient.name}
          </Typography>
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {patient.kana}
          </Typography>
        </View>
        <Typography variant="caption" color="textMuted">
          {joinParts(
            formatAge(patient.birthDate, today),
            patient.careLevel && t(`common.careLevel.${patient.careLevel}`),
            t(`common.insuranceType.${patient.insuranceType}`),
          )}
        </Typography>
        <View style={styles.footer}>
          <NextVisit start={patient.nextVisitStart} today={today} />
          <InstructionBadge patient={patient} />
          <PatientStatusBadge status={patient.status} />
        </View>
      </View>
      <Icon source={ChevronRight} color="textDisabled" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  nextVisit: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
});
