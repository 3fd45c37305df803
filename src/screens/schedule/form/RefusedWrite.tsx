/** What the visit form shows for a queued write that the server refused. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { showErrorToast } from '../../../components/toast';
import { describeError } from '../../../i18n/errorMessages';
import { useVisitWriter } from '../../../queries/visits';
import type { VisitRefusal } from '../../../sync/visitWriter';
import { showSaveToast, type SaveEdit } from '../useVisitEdit';
import {
  ConflictActions,
  VisitComparison,
  type VisitConflict,
} from '../VisitConflict';

function useDiscardWrite(visitId: string): () => void {
  const navigation = useNavigation();
  const visitWriter = useVisitWriter();
  return () =>
    visitWriter
      .discardRefusedWrite(visitId)
      .then(navigation.goBack, showErrorToast);
}

export function RefusalNotice({
  refusal,
}: {
  refusal: VisitRefusal;
}): ReactElement {
  const { t } = useTranslation();
  const discardWrite = useDiscardWrite(refusal.visit.id);
  return (
    <>
      <Banner tone="danger" message={describeError(refusal.error)} />
      {refusal.isDiscardable && (
        <Button
          label={t('schedule.discardRefused')}
          variant="secondary"
          onPress={discardWrite}
        />
      )}
    </>
  );
}

export function QueuedConflictView({
  visit,
  storedVisit,
  saveEdit,
}: VisitConflict & { saveEdit: SaveEdit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardWrite = useDiscardWrite(visit.id);

  function resendWrite(): void {
    saveEdit({ original: storedVisit, edited: visit }).then(result => {
      showSaveToast(result, t('common.saved'));
      navigation.goBack();
    }, showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('schedule.stale.title')}
        subtitle={visit.patientName}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <VisitComparison visit={visit} storedVisit={storedVisit} />
      </ScreenBody>
      <ScreenFooter>
        <ConflictActions
          visit={visit}
          storedVisit={storedVisit}
          onChoose={choice =>
            choice === 'mine' ? resendWrite() : discardWrite()
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
