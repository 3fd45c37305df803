import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Patient } from '../../api/schema.generated';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { usePatientSearch } from '../../queries/patients';
import { useProfile } from '../../queries/session';
import { PatientSearchView } from './list/PatientSearchView';

export function PatientListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const { data, error } = usePatientSearch({ query: '', assignedOnly: false });
  // A failed list shows its retry button where the floating button would be.
  const showsAddButton = isAdmin && (data !== undefined || !error);
  const openPatient = useCallback(
    ({ id }: Patient) =>
      navigation.navigate('PatientDetail', { patientId: id }),
    [navigation],
  );
  return (
    <Screen>
      <PatientSearchView
        title={t('common.tabs.Patients')}
        onSelect={openPatient}
        contentStyle={showsAddButton && styles.aboveButton}
      />
      {showsAddButton && (
        <FloatingButton
          label={t('patients.list.add')}
          onPress={() => navigation.navigate('PatientForm', {})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
