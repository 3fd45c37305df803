import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../api/schema.generated';
import { RowsCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useUnsentRecordIds } from '../../queries/outbox';
import { useProfile } from '../../queries/session';
import { useStaffName } from '../../queries/staff';
import { VoidRecordSheet } from './VoidRecordSheet';

/** The change history and an admin's voiding. Both act on the server's copy, so an unsent record has neither. */
export function RecordActions({
  record,
}: {
  record: VisitRecord;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const getStaffName = useStaffName();
  const [isVoiding, setIsVoiding] = useState(false);
  if (useUnsentRecordIds().has(record.id)) {
    return null;
  }
  return (
    <>
      <RowsCard>
        <ListRow
          leading={<Icon source={History} />}
          title={t('records.revisions.title')}
          subtitle={t('records.detail.lastSaved', {
            name: getStaffName(record.editorId),
          })}
          onPress={() =>
            navigation.navigate('RecordRevisions', { recordId: record.id })
          }
        />
        {role === 'admin' && !record.voiding && (
          <ListRow
            leading={<Icon source={Ban} color="danger" />}
            title={t('records.voiding.action')}
            titleColor="danger"
            hidesChevron
            onPress={() => setIsVoiding(true)}
          />
        )}
      </RowsCard>
      {isVoiding && (
        <VoidRecordSheet record={record} onClose={() => setIsVoiding(false)} />
      )}
    </>
  );
}
