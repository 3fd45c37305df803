import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Visit } from '../../../api/schema.generated';
import { EmptyState } from '../../../components/EmptyState';
import { useBodyStyle } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { spacing } from '../../../theme';
import { SectionAction } from '../SectionAction';
import { CardSegment, RecordRow, UnrecordedVisitRow } from './reviewRows';
import type { Review } from './useMonthReview';
import type { RecordSelection } from './useRecordSelection';

export const REVIEW_TABS = ['submitted', 'locked', 'unrecorded'] as const;
export type ReviewTab = (typeof REVIEW_TABS)[number];

type Row = ReviewedRecord | Visit;

interface Section {
  key: 'flagged' | 'clean' | 'unrecorded';
  data: Row[];
}

function listSections(review: Review, tab: ReviewTab): Section[] {
  const sections: Section[] =
    tab === 'unrecorded'
      ? [{ key: 'unrecorded', data: review.unrecorded }]
      : [
          { key: 'flagged', data: review[tab].flagged },
          { key: 'clean', data: review[tab].clean },
        ];
  return sections.filter(section => section.data.length > 0);
}

interface Props {
  review: Review;
  tab: ReviewTab;
  selection: RecordSelection;
  onOpenRecord(recordId: string): void;
  /** Shown above the rows. */
  children: ReactNode;
}

export function ReviewList({
  review,
  tab,
  selection,
  onOpenRecord,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle();
  const isAllSelected =
    selection.selectedRecords.length === review.submitted.clean.length;
  const isSelectable = (section: Section): boolean =>
    tab === 'submitted' && section.key === 'clean';

  return (
    <SectionList<Row, Section>
      sections={listSections(review, tab)}
      keyExtractor={row => ('record' in row ? row.record.id : row.id)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[bodyStyle, styles.list]}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <EmptyState
          icon={tab === 'locked' ? Lock : CircleCheck}
          title={t(`billing.review.empty.${tab}.title`)}
          message={t(`billing.review.empty.${tab}.message`)}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.title}>
          <SectionTitle
            title={t(`billing.review.${section.key}`)}
            trailing={
              isSelectable(section) && (
                <SectionAction
                  label={t(
                    isAllSelected
                      ? 'billing.review.deselectAll'
                      : 'billing.review.selectAll',
                  )}
                  onPress={() =>
                    selection.selectOnly(
                      isAllSelected ? [] : review.submitted.clean,
                    )
                  }
                />
              )
            }
          />
        </View>
      )}
      renderItem={({ item: row, index, section }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          {'record' in row ? (
            <RecordRow
              reviewed={row}
              selection={isSelectable(section) ? selection : undefined}
              onOpen={() => onOpenRecord(row.record.id)}
            />
          ) : (
            <UnrecordedVisitRow visit={row} />
          )}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: spacing.md },
  header: { gap: spacing.md },
  title: { paddingVertical: spacing.md },
});
