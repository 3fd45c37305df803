import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { isTransientError } from '../../../api/errors';
import type { Patient } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/Chip';
import { PagedListFooter } from '../../../components/PagedListFooter';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/QueryState';
import { useBodyStyle } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { isBlank } from '../../../domain/text';
import { describeError } from '../../../i18n/errorMessages';
import { formatInteger } from '../../../i18n/formatters';
import { usePatientSearch } from '../../../queries/patients';
import { NoPatients } from './NoPatients';
import { PatientRow } from './PatientRow';
import { useSearchWithPreviousResults } from './useSearchWithPreviousResults';

const FILTERS = ['assigned', 'all'] as const;
const NO_PATIENTS: Patient[] = [];
type Filter = (typeof FILTERS)[number];

interface Props {
  title: string;
  onBack?(): void;
  /** Keep its identity between renders, so that rows stay memoized. */
  onSelect(patient: Patient): void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A header with search and filter, above the matching patients. */
export function PatientSearchView({
  title,
  onBack,
  onSelect,
  contentStyle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle();
  const listRef = useRef<FlatList<Patient>>(null);
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<Filter>();
  const counts = {
    assigned: usePatientSearch({ query: '', assignedOnly: true }).totalCount,
    all: usePatientSearch({ query: '', assignedOnly: false }).totalCount,
  };
  const filter = chosenFilter ?? (counts.assigned === 0 ? 'all' : 'assigned');
  const assignedOnly = filter === 'assigned';
  const search = useSearchWithPreviousResults(query, assignedOnly);
  // Rows render behind the keystroke or tap that changed them.
  const patients = useDeferredValue(search.data, NO_PATIENTS);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  function formatFilter(value: Filter): string {
    const count = counts[value];
    const label = t(`patients.list.${value}`);
    return count === undefined ? label : `${label} ${formatInteger(count)}`;
  }

  const errorBanner = search.isPartial ? (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message={
        isTransientError(search.error)
          ? t('patients.list.cachedOnly')
          : describeError(search.error)
      }
    />
  ) : (
    <StaleDataBanner query={search} />
  );
  const noMatches =
    search.data?.length === 0 ? (
      <NoPatients
        hasQuery={!isBlank(query)}
        assignedOnly={assignedOnly}
        onShowAll={() => setChosenFilter('all')}
      />
    ) : undefined;
  return (
    <>
      <ScreenHeader title={title} onBack={onBack}>
        <SearchField
          placeholder={t('patients.list.searchPlaceholder')}
          onSearch={setQuery}
        />
        <ChipGroup<Filter>
          label={t('patients.list.filter')}
          options={FILTERS.map(value => ({
            value,
            label: formatFilter(value),
          }))}
          value={filter}
          onChange={setChosenFilter}
        />
      </ScreenHeader>
      <FlatList
        ref={listRef}
        data={patients}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PatientRow patient={item} onSelect={onSelect} />
        )}
        ListHeaderComponent={
          search.error && search.data ? errorBanner : undefined
        }
        ListEmptyComponent={
          search.data ? noMatches : <QueryPlaceholder query={search} />
        }
        ListFooterComponent={<PagedListFooter resource={search} />}
        onEndReached={search.fetchNextPage}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[bodyStyle, contentStyle]}
      />
    </>
  );
}
