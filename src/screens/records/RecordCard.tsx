import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VisitRecord } from '../../api/schema.generated';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { isBlank } from '../../domain/text';
import { formatDateTime, joinParts } from '../../i18n/formatters';
import { sizes, spacing, typeScale } from '../../theme';
import { RecordStatusBadge } from './RecordStatusBadge';
import { listMeasureValues } from './vitalText';

function RecordSummary({
  record,
}: {
  record: VisitRecord;
}): ReactElement | null {
  const { t } = useTranslation();
  const values = listMeasureValues(record.vitals);
  const photoCount = record.photos.length;
  if (values.length === 0 && photoCount === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <View style={styles.vitals}>
          {values.map(({ measure, text, unit, isUnusual }) => (
            <Typography
              key={measure}
              variant="caption"
              color={isUnusual ? 'danger' : 'textMuted'}
              style={isUnusual && styles.unusual}
            >
              {t(`records.summary.${measure}`, { value: text, unit })}
            </Typography>
          ))}
        </View>
        {photoCount > 0 && (
          <View
            role="img"
            aria-label={t('records.photoCount', { total: photoCount })}
            style={styles.photos}
          >
            <Icon source={ImageIcon} size={sizes.iconSmall} />
            <Typography variant="caption" color="textMuted">
              {photoCount}
            </Typography>
          </View>
        )}
      </View>
    </>
  );
}

interface Props {
  record: VisitRecord;
  authorName: string;
  onOpen(recordId: string): void;
}

export const RecordCard = memo(function RecordCardContent({
  record,
  authorName,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const firstLine = record.body.split('\n').find(line => !isBlank(line));
  return (
    <Card onPress={() => onOpen(record.id)} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Typography variant="heading">
            {formatDateTime(record.startedAt)}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {joinParts(authorName, t(`common.visitType.${record.visitType}`))}
          </Typography>
        </View>
        <RecordStatusBadge record={record} />
      </View>
      <Typography
        numberOfLines={1}
        color={firstLine && !record.voiding ? 'text' : 'textMuted'}
        style={record.voiding && styles.voided}
      >
        {firstLine ?? t('records.noText')}
      </Typography>
      {!record.voiding && <RecordSummary record={record} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  vitals: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  unusual: { fontWeight: typeScale.badge.fontWeight },
  photos: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  voided: { textDecorationLine: 'line-through' },
});
