import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { useOutboxActions } from '../../queries/outbox';
import { usePhotoActions } from '../../queries/photos';
import {
  getResourceId,
  isPhotoItem,
  isRecordItem,
  type OutboxItem,
} from '../../sync/outbox/item';
import type { OutboxEntry } from '../../sync/outbox/summary';
import { describeFailure, formatEntryTitle } from './entryText';

const MESSAGE_KEYS = {
  visit: { resolve: 'openVisit', discard: 'discardVisit' },
  record: { resolve: 'openRecord', discard: 'discardRecord' },
  photo: { resolve: 'retryPhoto', discard: 'discardPhoto' },
} as const;

function getSubject(item: OutboxItem): keyof typeof MESSAGE_KEYS {
  if (isPhotoItem(item)) {
    return 'photo';
  }
  return isRecordItem(item) ? 'record' : 'visit';
}

interface Props {
  entry: OutboxEntry;
  item: OutboxItem;
  onClose(): void;
}

/** Offers to correct or discard `item`. The confirmation replaces the content, since iOS presents one modal at a time. */
export function AttentionSheet({ entry, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardWrite } = useOutboxActions();
  const { retryPhoto } = usePhotoActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = getSubject(item);
  const messageKeys = MESSAGE_KEYS[subject];
  const resourceId = getResourceId(item);

  function resolveItem(): void {
    const { id: visitId, patientId } = item.visit;
    onClose();
    if (subject === 'photo') {
      retryPhoto(resourceId).catch(showErrorToast);
    } else if (subject === 'record') {
      const recordId = resourceId;
      navigation.navigate('RecordEditor', { patientId, visitId, recordId });
    } else {
      navigation.navigate('VisitForm', { visitId });
    }
  }

  function discardItem(): void {
    onClose();
    discardWrite(resourceId).catch(showErrorToast);
  }

  if (isConfirming) {
    return (
      <Sheet
        title={t('sync.attention.discardTitle')}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t('sync.attention.discardConfirm')}
              variant="danger"
              onPress={discardItem}
            />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={() => setIsConfirming(false)}
            />
          </>
        }
      >
        <Typography variant="label">{formatEntryTitle(entry)}</Typography>
        <Typography color="textMuted">
          {t(`sync.attention.${messageKeys.discard}`)}
        </Typography>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={formatEntryTitle(entry)}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(`sync.attention.${messageKeys.resolve}`)}
            onPress={resolveItem}
          />
          {entry.isDiscardable && (
            <Button
              label={t('sync.attention.discard')}
              variant="secondary"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }
    >
      <Banner tone="danger" message={describeFailure(entry) ?? ''} />
      <Typography color="textMuted">
        {entry.isDiscardable
          ? t('sync.attention.kept')
          : t('sync.attention.visitRequired')}
      </Typography>
    </Sheet>
  );
}
