import { useNavigation } from '@react-navigation/native';
import type { Visit } from '../../api/schema.generated';
import { showErrorToast } from '../../components/toast';
import {
  getEditRestriction,
  isEffectiveRecord,
} from '../../domain/visitRecord';
import { useProfile } from '../../queries/session';
import { useVisitRecordLookup } from '../../queries/visitRecordLookup';

/** Returns a function that opens a visit in the editor, or in the record view when the user cannot edit its record. */
export function useOpenRecord(): (visit: Visit) => void {
  const navigation = useNavigation();
  const profile = useProfile();
  const loadRecords = useVisitRecordLookup();

  async function openRecord(visit: Visit): Promise<void> {
    const { id: visitId, patientId } = visit;
    const records = visit.status === 'recorded' ? await loadRecords(visit) : [];
    const record =
      records.find(
        ({ authorId, voiding }) => authorId === profile.id && !voiding,
      ) ?? records.find(isEffectiveRecord);
    if (record && getEditRestriction(record, profile)) {
      navigation.navigate('RecordDetail', { patientId, recordId: record.id });
    } else {
      const recordId = record?.id;
      navigation.navigate('RecordEditor', { patientId, visitId, recordId });
    }
  }

  return visit => openRecord(visit).catch(showErrorToast);
}
