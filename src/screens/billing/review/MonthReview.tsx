import { useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Chip, WrapRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { PeriodStepper } from '../../../components/PeriodStepper';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/QueryState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { addMonths } from '../../../domain/calendar';
import {
  formatMonth,
  formatMonthDay,
  joinParts,
} from '../../../i18n/formatters';
import { BulkConfirmation } from './BulkConfirmation';
import { CsvExportSheet } from './CsvExportSheet';
import { MonthTotals } from './MonthTotals';
import { RecordReview } from './RecordReview';
import { REVIEW_TABS, ReviewList, type ReviewTab } from './ReviewList';
import { countRecords, useMonthReview, type Review } from './useMonthReview';
import { useRecordSelection } from './useRecordSelection';

function countTabRows(review: Review, tab: ReviewTab): number {
  return tab === 'unrecorded'
    ? review.unrecorded.length
    : countRecords(review[tab]);
}

interface SkippedBannerProps {
  records: ReviewedRecord[];
  skippedIds: string[];
}

/** Names the records that the last bulk confirmation skipped, until they are confirmed. */
function SkippedBanner({
  records,
  skippedIds,
}: SkippedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const names = records
    .filter(
      ({ record }) =>
        record.status === 'submitted' && skippedIds.includes(record.id),
    )
    .map(
      ({ patient, context }) =>
        `${patient.name} ${formatMonthDay(context.date)}`,
    );
  return names.length > 0 ? (
    <Banner
      tone="danger"
      message={t('billing.review.skipped', {
        recordCount: names.length,
        names: joinParts(...names),
      })}
    />
  ) : null;
}

interface Props {
  month: string;
  onChangeMonth(month: string): void;
  onBack(): void;
}

export function MonthReview({
  month,
  onChangeMonth,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { review, query } = useMonthReview(month);
  const selection = useRecordSelection(review?.submitted.clean ?? []);
  const [tab, setTab] = useState<ReviewTab>('submitted');
  const [openRecordId, setOpenRecordId] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const openRecord = review?.records.find(
    ({ record }) => record.id === openRecordId,
  );

  const monthStepper = (
    <PeriodStepper
      title={formatMonth(month)}
      previousLabel={t('common.calendar.previousMonth')}
      nextLabel={t('common.calendar.nextMonth')}
      onStep={direction => onChangeMonth(addMonths(month, direction))}
    />
  );
  const header = {
    title: t('billing.review.title'),
    subtitle: formatMonth(month),
    onBack,
  };

  if (!review) {
    return (
      <Screen>
        <ScreenHeader {...header} />
        <ScreenBody>
          {monthStepper}
          <QueryPlaceholder query={query} />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        {...header}
        trailing={
          <IconButton
            icon={Download}
            label={t('billing.review.exportCsv')}
            onPress={() => setIsExportOpen(true)}
          />
        }
      >
        <WrapRow>
          {REVIEW_TABS.map(value => (
            <Chip
              key={value}
              fill
              label={t(`billing.review.tab.${value}`, {
                recordCount: countTabRows(review, value),
              })}
              selected={value === tab}
              onPress={() => setTab(value)}
            />
          ))}
        </WrapRow>
      </ScreenHeader>
      <ReviewList
        key={tab}
        review={review}
        tab={tab}
        selection={selection}
        onOpenRecord={setOpenRecordId}
      >
        {monthStepper}
        <StaleDataBanner query={query} />
        <MonthTotals records={review.records} />
        {tab === 'submitted' && (
          <SkippedBanner records={review.records} skippedIds={skippedIds} />
        )}
        {tab === 'submitted' && review.locked.flagged.length > 0 && (
          <Banner
            message={t('billing.review.lockedFlagged', {
              recordCount: review.locked.flagged.length,
            })}
            onPress={() => setTab('locked')}
          />
        )}
      </ReviewList>
      <BulkConfirmation
        showsButton={tab === 'submitted' && review.submitted.clean.length > 0}
        selectedRecords={selection.selectedRecords}
        onConfirmed={setSkippedIds}
      />
      {isExportOpen && (
        <CsvExportSheet
          month={month}
          unconfirmedCount={countRecords(review.submitted)}
          onClose={() => setIsExportOpen(false)}
        />
      )}
      {/* An overlay covers pushed screens too, so it is hidden while one is open. */}
      {openRecord && isFocused && (
        <RecordReview
          reviewed={openRecord}
          onClose={() => setOpenRecordId(undefined)}
        />
      )}
    </Screen>
  );
}
