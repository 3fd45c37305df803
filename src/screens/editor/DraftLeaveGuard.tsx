import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useDrafts } from '../../queries/drafts';
import type { Session } from './useEditorSession';

interface Props {
  session: Session;
  onKeep(): void;
}

/** Asks what to do with unsent input before the back button, Android's back button or a swipe leaves. */
export function DraftLeaveGuard({
  session,
  onKeep,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { dirty = false } = useFormState({ subscription: { dirty: true } });
  const hasDraft = useDrafts().some(
    ({ recordId }) => recordId === session.draft.recordId,
  );
  usePreventRemove((dirty || hasDraft) && !session.isClosing, () =>
    setIsAsking(session.savingStatus === undefined),
  );

  if (!isAsking || session.isClosing) {
    return null;
  }
  return (
    <Sheet
      title={t('editor.leave.title')}
      onClose={() => setIsAsking(false)}
      footer={
        <>
          <Button label={t('editor.leave.keep')} onPress={onKeep} />
          <Button
            variant="secondary"
            label={t('common.leave.confirm')}
            onPress={session.discardDraft}
          />
          <Button
            variant="link"
            label={t('common.leave.cancel')}
            onPress={() => setIsAsking(false)}
          />
        </>
      }
    >
      <Typography color="textMuted">{t('editor.leave.message')}</Typography>
    </Sheet>
  );
}
