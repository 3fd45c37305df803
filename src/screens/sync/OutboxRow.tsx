import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useClockValue } from '../../hooks/useNow';
import { formatDateTime, joinParts } from '../../i18n/formatters';
import type { OutboxEntry } from '../../sync/outbox/summary';
import {
  describeFailure,
  formatEntryTitle,
  formatRetryDelay,
} from './entryText';

interface Props {
  entry: OutboxEntry;
  /** Called only for an entry that needs attention. */
  onPress(): void;
}

export function OutboxRow({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { visit, retryTime, attentionItem } = entry;
  const progress = useClockValue(timeMs =>
    retryTime ? formatRetryDelay(retryTime - timeMs) : t('sync.outbox.sending'),
  );
  const status = joinParts(describeFailure(entry), !attentionItem && progress);
  return (
    <ListRow
      title={formatEntryTitle(entry)}
      subtitle={`${formatDateTime(visit.start)}\n${status}`}
      trailing={
        attentionItem ? (
          <Badge tone="danger" label={t('sync.outbox.needsAttention')} />
        ) : (
          <Badge tone="warning" label={t('sync.outbox.waiting')} />
        )
      }
      onPress={attentionItem && onPress}
    />
  );
}
