import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { AuditEvent } from '../../api/schema.generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRowContent } from '../../components/ListRow';
import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryPlaceholder } from '../../components/QueryState';
import { Screen, useBodyStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { getTokyoDate } from '../../domain/calendar';
import { formatFullDate, formatTime } from '../../i18n/formatters';
import type { MainScreenProps } from '../../navigation/routes';
import { useAuditEvents, type AuditFilter } from '../../queries/audit';
import { useStaffName } from '../../queries/staff';
import { spacing } from '../../theme';
import { AuditActionIcon } from './AuditActionIcon';
import { AuditFilterBar } from './AuditFilterBar';
import { describeAuditEvent } from './describeAuditEvent';

interface RowProps {
  event: AuditEvent;
  /** The event in the row above. The first row of a date carries that date. */
  newerEvent: AuditEvent | undefined;
}

function AuditEventRow({ event, newerEvent }: RowProps): ReactElement {
  const getStaffName = useStaffName();
  const date = getTokyoDate(event.occurredAt);
  const startsDate =
    !newerEvent || getTokyoDate(newerEvent.occurredAt) !== date;
  return (
    <View style={styles.list}>
      {startsDate && <SectionTitle title={formatFullDate(date)} />}
      <Card testID="audit-event" style={styles.card}>
        <ListRowContent
          leading={<AuditActionIcon action={event.action} />}
          title={describeAuditEvent(event, getStaffName)}
          subtitle={getStaffName(event.staffId)}
          trailing={
            <Typography variant="caption" color="textMuted">
              {formatTime(event.occurredAt)}
            </Typography>
          }
        />
      </Card>
    </View>
  );
}

export function AuditLogScreen({
  navigation,
}: MainScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle();
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditEvents(filter);
  const events = query.data;

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.audit.title')}
        onBack={navigation.goBack}
      >
        <AuditFilterBar filter={filter} onChange={setFilter} />
      </ScreenHeader>
      <FlatList
        data={events}
        contentContainerStyle={[bodyStyle, styles.list]}
        renderItem={({ item, index }) => (
          <AuditEventRow event={item} newerEvent={events?.[index - 1]} />
        )}
        onEndReached={query.error ? undefined : query.fetchNextPage}
        ListEmptyComponent={
          events ? (
            <EmptyState
              icon={ScrollText}
              title={t('settings.audit.emptyTitle')}
              message={t('settings.audit.emptyMessage')}
            >
              <Button
                label={t('settings.audit.clearFilters')}
                variant="secondary"
                onPress={() => setFilter({})}
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        ListFooterComponent={<PagedListFooter resource={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
});
