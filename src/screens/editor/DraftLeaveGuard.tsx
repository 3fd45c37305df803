import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useDraftSummaries } from '../../queries/drafts';
import type { Session } from './useEditorSession';

interface Props {
  session: Session;
  /** The draft cannot be kept until its photos are imported. */
  isImporting: boolean;
  onKeep(): void;
}

/** Asks what to do with unsent input before the back button, Android's back button or a swipe leaves. */
export function DraftLeaveGuard({
  session,
  isImporting,
  onKeep,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [step, setStep] = useState<'choice' | 'confirmation'>();
  const { dirty = false } = useFormState({ subscription: { dirty: true } });
  const hasDraft = useDraftSummaries().some(
    ({ recordId }) => recordId === session.draft.recordId,
  );
  const { holdsRefusedWrite } = session.draft;
  const closeSheet = (): void => setStep(undefined);
  usePreventRemove(
    (dirty || hasDraft || isImporting) && !session.isClosing,
    () => setStep(session.savingStatus ? undefined : 'choice'),
  );

  if (!step || session.isClosing) {
    return null;
  }
  // The confirmation replaces the sheet's content, since iOS presents one modal at a time.
  if (step === 'confirmation') {
    return (
      <Sheet
        title={t('sync.attention.discardTitle')}
        onClose={closeSheet}
        footer={
          <>
            <Button
              variant="danger"
              label={t('sync.attention.discardConfirm')}
              onPress={session.discardDraft}
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => setStep('choice')}
            />
          </>
        }
      >
        <Typography color="textMuted">
          {t('editor.leave.discardRefused')}
        </Typography>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('editor.leave.title')}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={t('editor.leave.keep')}
            loading={isImporting}
            onPress={onKeep}
          />
          {holdsRefusedWrite ? (
            // Discard is last, so that a double tap lands on the confirmation's Cancel.
            <>
              <Button
                variant="secondary"
                label={t('common.leave.cancel')}
                onPress={closeSheet}
              />
              <Button
                variant="link"
                label={t('sync.attention.discard')}
                onPress={() => setStep('confirmation')}
              />
            </>
          ) : (
            <>
              <Button
                variant="secondary"
                label={t('common.leave.confirm')}
                onPress={session.discardDraft}
              />
              <Button
                variant="link"
                label={t('common.leave.cancel')}
                onPress={closeSheet}
              />
            </>
          )}
        </>
      }
    >
      {holdsRefusedWrite && <Banner message={t('editor.leave.unsent')} />}
      <Typography color="textMuted">
        {t(isImporting ? 'editor.leave.importing' : 'editor.leave.message')}
      </Typography>
    </Sheet>
  );
}
