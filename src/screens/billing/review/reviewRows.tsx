import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Card';
import { Checkmark } from '../../../components/CheckboxRow';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { INSURANCE_UNITS } from '../../../domain/billing/feeTable';
import type { ReviewedRecord } from '../../../domain/billing/review';
import {
  formatDateTime,
  formatMonthDay,
  joinParts,
} from '../../../i18n/formatters';
import { useStaffName } from '../../../queries/staff';
import { colors, radii, sizes, spacing } from '../../../theme';
import { VisitStatusBadge } from '../../schedule/VisitStatusBadge';
import { describeFlag, formatTotal, summarizeItems } from '../billingText';
import type { RecordSelection } from './useRecordSelection';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `RowsCard`, for a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function FlagBanners({
  flags,
}: Pick<ReviewedRecord, 'flags'>): ReactElement {
  return (
    <>
      {flags.map(describeFlag).map(message => (
        <Banner key={message} message={message} />
      ))}
    </>
  );
}

interface RecordRowProps {
  reviewed: ReviewedRecord;
  /** Adds a checkbox. */
  selection: RecordSelection | undefined;
  onOpen(): void;
}

export function RecordRow({
  reviewed,
  selection,
  onOpen,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { record, patient, context, items, flags } = reviewed;
  const date = formatMonthDay(context.date);
  return (
    <View style={styles.row}>
      {selection && (
        <Touchable
          role="checkbox"
          aria-label={t('billing.review.select', { name: patient.name, date })}
          aria-checked={selection.isSelected(reviewed)}
          onPress={() => selection.toggleRecord(reviewed)}
          style={styles.checkbox}
        >
          <Checkmark checked={selection.isSelected(reviewed)} />
        </Touchable>
      )}
      <Touchable onPress={() => onOpen()} style={styles.content}>
        <View>
          <View style={styles.titleLine}>
            <Typography variant="label" style={styles.name}>
              {patient.name}
            </Typography>
            <Typography variant="label">
              {formatTotal(
                record.billingEntries,
                INSURANCE_UNITS[context.insuranceType],
              )}
            </Typography>
            <Icon
              source={ChevronRight}
              color="textDisabled"
              size={sizes.iconSmall}
            />
          </View>
          <Typography variant="caption" color="textMuted">
            {joinParts(
              `${date} ${getStaffName(record.authorId)}`,
              summarizeItems(items),
            )}
          </Typography>
        </View>
        <FlagBanners flags={flags} />
      </Touchable>
    </View>
  );
}

/** Opens the visit's form, where a visit that did not take place is cancelled. */
export function UnrecordedVisitRow({ visit }: { visit: Visit }): ReactElement {
  const navigation = useNavigation();
  const getStaffName = useStaffName();
  return (
    <ListRow
      title={visit.patientName}
      subtitle={joinParts(
        formatDateTime(visit.start),
        getStaffName(visit.staffId),
      )}
      trailing={<VisitStatusBadge status={visit.status} />}
      onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row' },
  checkbox: {
    justifyContent: 'center',
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  content: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  name: { flex: 1 },
});
