import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { VisitRecord } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryState';
import { Screen, useBodyStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { getMonth, getTokyoDate } from '../../domain/calendar';
import { formatMonth } from '../../i18n/formatters';
import type { MainScreenProps } from '../../navigation/routes';
import { usePatient } from '../../queries/patients';
import { usePatientRecords } from '../../queries/records';
import { useStaffName } from '../../queries/staff';
import { spacing } from '../../theme';
import { RecordExportButton } from '../billing/RecordExportButton';
import { RecordCard } from './RecordCard';

function getRecordMonth({ startedAt }: VisitRecord): string {
  return getMonth(getTokyoDate(startedAt));
}

export function PastRecordsScreen({
  navigation,
  route,
}: MainScreenProps<'PastRecords'>): ReactElement {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const bodyStyle = useBodyStyle();
  const getStaffName = useStaffName();
  const { data: patient } = usePatient(patientId);
  const query = usePatientRecords(patientId);
  const openRecord = useCallback(
    (recordId: string) =>
      navigation.navigate('RecordDetail', { patientId, recordId }),
    [navigation, patientId],
  );

  function renderRecord(record: VisitRecord, index: number): ReactElement {
    const month = getRecordMonth(record);
    const newerRecord = query.data?.[index - 1];
    return (
      <View style={styles.item}>
        {(!newerRecord || getRecordMonth(newerRecord) !== month) && (
          <SectionTitle title={formatMonth(month)} />
        )}
        <RecordCard
          record={record}
          authorName={getStaffName(record.authorId)}
          onOpen={openRecord}
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('records.list.title')}
        subtitle={patient?.name}
        onBack={navigation.goBack}
        trailing={patient && <RecordExportButton patient={patient} />}
      />
      <FlatList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRecord(item, index)}
        ListHeaderComponent={
          query.error && query.data?.length ? (
            <StaleDataBanner query={query} />
          ) : undefined
        }
        ListEmptyComponent={
          query.data && !query.isPartial ? (
            <EmptyState
              icon={FileText}
              title={t('records.list.emptyTitle')}
              message={t('records.list.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        ListFooterComponent={
          query.error && query.isPartial && query.data?.length ? (
            <Banner
              tone="neutral"
              icon={CloudOff}
              message={t('records.list.cachedOnly')}
            />
          ) : (
            <PagedListFooter resource={query} />
          )
        }
        onEndReached={query.fetchNextPage}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={bodyStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
