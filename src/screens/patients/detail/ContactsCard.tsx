import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Patient } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { findPhoneNumbers } from '../../../domain/phone';
import { spacing } from '../../../theme';
import { CallButton } from './CallButton';
import { DetailText } from './DetailRow';

interface ContactProps {
  label: string;
  text: string;
}

/** Offers a call to each number in `text`. Several numbers get a line each, to tell the buttons apart. */
function Contact({ label, text }: ContactProps): ReactElement {
  const phoneNumbers = findPhoneNumbers(text);
  const hasOneNumber = phoneNumbers.length === 1;
  const buttons = phoneNumbers.map(phoneNumber => (
    <View key={phoneNumber} style={styles.line}>
      {!hasOneNumber && (
        <Typography color="textMuted" style={styles.text}>
          {phoneNumber}
        </Typography>
      )}
      <CallButton name={`${label} ${phoneNumber}`} phoneNumber={phoneNumber} />
    </View>
  ));
  return (
    <View style={styles.contact}>
      <View style={styles.line}>
        <View style={styles.text}>
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
          <DetailText text={text} />
        </View>
        {hasOneNumber && buttons}
      </View>
      {!hasOneNumber && buttons}
    </View>
  );
}

export function ContactsCard({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard>
      <Contact label={t('patients.field.phone')} text={patient.phone} />
      <Contact
        label={t('patients.field.emergencyContact')}
        text={patient.emergencyContact}
      />
      <Contact
        label={t('patients.field.doctorName')}
        text={`${patient.doctorName}\n${patient.doctorPhone}`.trim()}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  contact: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
