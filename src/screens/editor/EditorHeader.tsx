import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient, Visit } from '../../api/schema.generated';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getTokyoDate } from '../../domain/calendar';
import { formatShortDate, joinParts } from '../../i18n/formatters';
import { AllergyBadge } from '../patients/AllergyBadge';

interface Props {
  visit: Visit;
  patient: Patient;
  children?: ReactNode;
}

export function EditorHeader({
  visit,
  patient,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={patient.name}
      subtitle={joinParts(
        formatShortDate(getTokyoDate(visit.start)),
        t(`common.visitType.${visit.visitType}`),
      )}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={UserRound}
          label={t('editor.patientDetail')}
          onPress={() =>
            navigation.navigate('PatientDetail', { patientId: patient.id })
          }
        />
      }
    >
      <AllergyBadge allergies={patient.allergies} />
      {children}
    </ScreenHeader>
  );
}
