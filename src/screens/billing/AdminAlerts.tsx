import { useNavigation } from '@react-navigation/native';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getMonth } from '../../domain/calendar';
import { useToday } from '../../hooks/useNow';
import { formatFullDate, formatMonth } from '../../i18n/formatters';
import {
  useExpiringPatients,
  useUnconfirmedCounts,
} from '../../queries/billingReview';
import { InstructionBadge } from '../patients/InstructionWarning';

/** Shows the oldest month with unconfirmed records. A past month is a warning, since its claim is due. */
function UnconfirmedAlert(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  const oldest = useUnconfirmedCounts().data?.[0];
  if (!oldest) {
    return null;
  }
  const { month, recordCount } = oldest;
  return (
    <Banner
      tone={month < currentMonth ? 'warning' : 'info'}
      icon={ReceiptJapaneseYen}
      message={t('billing.alerts.unconfirmed', {
        month: formatMonth(month),
        recordCount,
      })}
      onPress={() => navigation.navigate('BillingReview', { month })}
    />
  );
}

function ExpiringInstructionsAlert(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: patients = [] } = useExpiringPatients();
  const [isListOpen, setIsListOpen] = useState(false);
  if (patients.length === 0) {
    return null;
  }
  const patientsByExpiry = [...patients].sort((first, second) =>
    (first.instructionEnd ?? '') < (second.instructionEnd ?? '') ? -1 : 1,
  );

  function openPatient(patientId: string): void {
    setIsListOpen(false);
    navigation.navigate('PatientDetail', { patientId });
  }

  return (
    <>
      <Banner
        message={t('billing.alerts.expiring', {
          patientCount: patients.length,
        })}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet
          title={t('billing.alerts.expiringTitle')}
          onClose={() => setIsListOpen(false)}
        >
          <View>
            {patientsByExpiry.map(patient => (
              <ListRow
                key={patient.id}
                title={patient.name}
                subtitle={
                  patient.instructionEnd
                    ? t('billing.alerts.endsOn', {
                        date: formatFullDate(patient.instructionEnd),
                      })
                    : undefined
                }
                trailing={<InstructionBadge patient={patient} />}
                onPress={() => openPatient(patient.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** What awaits an admin on Home. Renders nothing when nothing does. */
export function AdminAlerts(): ReactElement {
  return (
    <>
      <UnconfirmedAlert />
      <ExpiringInstructionsAlert />
    </>
  );
}
