import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryState';
import { Screen, useBodyStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { MainScreenProps } from '../../navigation/routes';
import { useRecordRevisions } from '../../queries/recordHistory';
import { RevisionCard } from './RevisionCard';

export function RecordRevisionsScreen({
  navigation,
  route,
}: MainScreenProps<'RecordRevisions'>): ReactElement {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle();
  const query = useRecordRevisions(route.params.recordId);
  return (
    <Screen>
      <ScreenHeader
        title={t('records.revisions.title')}
        onBack={navigation.goBack}
      />
      <FlatList
        data={query.data}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item, index }) => (
          <RevisionCard revision={item} previous={query.data?.[index + 1]} />
        )}
        ListHeaderComponent={
          query.error ? <StaleDataBanner query={query} /> : undefined
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={History}
              title={t('records.revisions.emptyTitle')}
              message={t('records.revisions.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        contentContainerStyle={bodyStyle}
      />
    </Screen>
  );
}
