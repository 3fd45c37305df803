import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FieldFrame } from '../../components/FieldFrame';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { listFilledFields } from '../../domain/recordConflict';
import type { EditRestriction } from '../../domain/visitRecord';
import type { Draft } from '../../sync/drafts/draft';
import { PhotoStrip } from '../photos/PhotoStrip';
import { EditorHeader } from './EditorHeader';
import { useFieldDescriber } from './useFieldDescriber';

function UnsentContent({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const describeField = useFieldDescriber();
  return (
    <>
      <SectionTitle title={t('editor.readOnly.unsentTitle')} />
      <Typography variant="caption" color="textMuted">
        {t('editor.readOnly.unsentMessage')}
      </Typography>
      <Card>
        {listFilledFields(draft.content).map(field => {
          const { label, text } = describeField(draft.content, field);
          return (
            <FieldFrame key={field} label={label}>
              <Typography selectable>{text}</Typography>
            </FieldFrame>
          );
        })}
      </Card>
      <PhotoStrip photos={draft.photos.filter(photo => photo.isNew)} />
    </>
  );
}

interface Props {
  patient: Patient;
  recordId: string;
  restriction: EditRestriction;
  draft: Draft;
  hasUnsentChanges: boolean;
  onDiscard(): void;
}

/** Says why a record cannot be edited. Changes that can no longer be sent stay readable until the user discards them. */
export function ReadOnlyView({
  patient,
  recordId,
  restriction,
  draft,
  hasUnsentChanges,
  onDiscard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = t(`editor.readOnly.${restriction}`);

  return (
    <Screen>
      <EditorHeader visit={draft.visit} patient={patient} />
      <ScreenBody>
        {hasUnsentChanges ? (
          <>
            <Banner icon={Lock} message={reason} />
            <UnsentContent draft={draft} />
            <Button
              variant="secondary"
              label={t('editor.readOnly.discard')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        ) : (
          <EmptyState
            icon={Lock}
            title={t('editor.readOnly.title')}
            message={reason}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('editor.readOnly.view')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('RecordDetail', {
                patientId: patient.id,
                recordId,
              }),
            )
          }
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('editor.readOnly.discardTitle')}
          message={t('editor.readOnly.discardMessage')}
          confirmLabel={t('editor.readOnly.discardConfirm')}
          onConfirm={() => {
            setIsConfirming(false);
            onDiscard();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
