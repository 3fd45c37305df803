import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { showErrorToast } from '../../components/toast';
import {
  useIsServerReachable,
  useOutboxActions,
  useOutboxEntries,
} from '../../queries/outbox';
import { spacing } from '../../theme';
import { AttentionSheet } from './AttentionSheet';
import { OutboxRow } from './OutboxRow';

/** The section of Settings that lists unsent work, with its own title. */
export function OutboxSection(): ReactElement {
  const { t } = useTranslation();
  const entries = useOutboxEntries();
  const isReachable = useIsServerReachable();
  const { retryNow } = useOutboxActions();
  const retry = useMutation({ mutationFn: retryNow, onError: showErrorToast });
  const [openVisitId, setOpenVisitId] = useState<string>();
  const openEntry = entries.find(({ visit }) => visit.id === openVisitId);

  return (
    <>
      <SectionTitle title={t('sync.outbox.title')} />
      <RowsCard>
        {entries.length === 0 && (
          <ListRow
            title={t('sync.outbox.emptyTitle')}
            subtitle={
              isReachable
                ? t('sync.outbox.emptyOnline')
                : t('sync.outbox.emptyOffline')
            }
            leading={
              <Icon
                source={isReachable ? CloudCheck : CloudOff}
                color={isReachable ? 'success' : 'textMuted'}
              />
            }
          />
        )}
        {entries.map(entry => (
          <OutboxRow
            key={entry.visit.id}
            entry={entry}
            onPress={() => setOpenVisitId(entry.visit.id)}
          />
        ))}
        {(entries.length > 0 || !isReachable) && (
          <Button
            label={t('sync.outbox.retryNow')}
            variant="secondary"
            icon={RefreshCw}
            loading={retry.isPending}
            onPress={() => retry.mutate()}
            style={styles.retry}
          />
        )}
      </RowsCard>
      {openEntry?.attentionItem && (
        <AttentionSheet
          entry={openEntry}
          item={openEntry.attentionItem}
          onClose={() => setOpenVisitId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  retry: { marginTop: spacing.md, marginBottom: spacing.lg },
});
