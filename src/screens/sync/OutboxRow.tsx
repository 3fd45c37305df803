import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useClockValue } from '../../hooks/useNow';
import { formatDateTime, joinParts } from '../../i18n/formatters';
import type { OutboxEntry } from '../../sync/outbox/summary';
import { spacing } from '../../theme';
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
  const content = (
    <>
      <View style={styles.header}>
        <Typography variant="caption" color="textMuted" style={styles.date}>
          {formatDateTime(visit.start)}
        </Typography>
        {attentionItem ? (
          <>
            <Badge tone="danger" label={t('sync.outbox.needsAttention')} />
            <Icon source={ChevronRight} color="textDisabled" />
          </>
        ) : (
          <Badge tone="warning" label={t('sync.outbox.waiting')} />
        )}
      </View>
      <Typography variant="label">{formatEntryTitle(entry)}</Typography>
      <Typography
        variant="caption"
        color={attentionItem ? 'danger' : 'textMuted'}
      >
        {joinParts(describeFailure(entry), !attentionItem && progress)}
      </Typography>
    </>
  );
  return attentionItem ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1 },
});
