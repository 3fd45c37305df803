import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import PenLine from 'lucide-react-native/icons/pen-line';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useOpenRecord } from '../useOpenRecord';

interface Props {
  visit: Visit;
  /** Adds the row that cancels the visit. */
  onCancelVisit?(): void;
}

export function VisitLinks({ visit, onCancelVisit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  return (
    <RowsCard>
      <ListRow
        title={t('schedule.form.openRecord')}
        leading={<Icon source={PenLine} />}
        onPress={() => openRecord(visit)}
      />
      <ListRow
        title={t('schedule.form.openPatient')}
        leading={<Icon source={User} />}
        onPress={() =>
          navigation.navigate('PatientDetail', { patientId: visit.patientId })
        }
      />
      {onCancelVisit && (
        <ListRow
          hidesChevron
          title={t('schedule.cancel.action')}
          titleColor="danger"
          leading={<Icon source={Ban} color="danger" />}
          onPress={onCancelVisit}
        />
      )}
    </RowsCard>
  );
}
