import Pencil from 'lucide-react-native/icons/pencil';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryState';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { joinParts } from '../../i18n/formatters';
import type { MainScreenProps } from '../../navigation/routes';
import { usePatient } from '../../queries/patients';
import { useRecentRecords } from '../../queries/records';
import { BasicInfoCard } from './detail/BasicInfoCard';
import { ContactsCard } from './detail/ContactsCard';
import { NewRecordSheet } from './detail/NewRecordSheet';
import { SummaryCard } from './detail/SummaryCard';
import { UpcomingVisits } from './detail/UpcomingVisits';
import { HandoverBanner } from './HandoverBanner';
import { InstructionBanner } from './InstructionWarning';
import { formatPatientNo } from './patientText';
import { TrendCard } from './trend/TrendCard';

/** In a narrower window, the icon would wrap the label of New Record. */
const MIN_WIDTH_FOR_ICON = 360;

export function PatientDetailScreen({
  navigation,
  route,
}: MainScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { patientId } = route.params;
  const query = usePatient(patientId);
  const records = useRecentRecords(patientId);
  const [isChoosingVisit, setIsChoosingVisit] = useState(false);
  const patient = query.data;

  function openRecord(recordId: string): void {
    navigation.navigate('RecordDetail', { patientId, recordId });
  }

  function openEditor(visitId: string): void {
    setIsChoosingVisit(false);
    navigation.navigate('RecordEditor', { patientId, visitId });
  }

  if (!patient) {
    return <QueryScreen title={t('patients.detail.title')} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={patient.name}
        subtitle={joinParts(patient.kana, formatPatientNo(patient))}
        onBack={navigation.goBack}
        trailing={
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('PatientForm', { patientId })}
          />
        }
      />
      <ScreenBody>
        <StaleDataBanner query={query} />
        <InstructionBanner patient={patient} />
        <HandoverBanner patientId={patientId} onOpenRecord={openRecord} />
        <SummaryCard patient={patient} />
        <Deferred>
          {records.data && !records.isPartial ? (
            <TrendCard records={records.data} onOpenRecord={openRecord} />
          ) : (
            <QueryPlaceholder query={records} />
          )}
          <SectionTitle title={t('patients.detail.basicInfo')} />
          <BasicInfoCard patient={patient} />
          <SectionTitle title={t('patients.form.contact')} />
          <ContactsCard patient={patient} />
          <UpcomingVisits patientId={patientId} />
        </Deferred>
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label={t('records.list.title')}
            variant="secondary"
            onPress={() => navigation.navigate('PastRecords', { patientId })}
          />
          <Button
            label={t('patients.detail.newRecord')}
            icon={width >= MIN_WIDTH_FOR_ICON ? PenLine : undefined}
            onPress={() => setIsChoosingVisit(true)}
          />
        </ButtonRow>
      </ScreenFooter>
      {isChoosingVisit && (
        <NewRecordSheet
          patient={patient}
          onSelect={openEditor}
          onClose={() => setIsChoosingVisit(false)}
        />
      )}
    </Screen>
  );
}
