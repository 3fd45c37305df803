import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VisitRecord } from '../../../api/schema.generated';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Measure } from '../../../domain/trend';
import { formatDateTime } from '../../../i18n/formatters';
import { formatWithUnit, getMeasureValue } from '../../records/vitalText';

interface Props {
  records: VisitRecord[];
  measure: Measure;
  onOpenRecord(recordId: string): void;
  onClose(): void;
}

/** The chart's readings as text, for screen readers and for exact values. */
export function ReadingListSheet({
  records,
  measure,
  onOpenRecord,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('patients.trend.listTitle', {
        measure: t(`patients.trend.measure.${measure}`),
      })}
      onClose={onClose}
    >
      <View>
        {records.map(({ id, startedAt, vitals }) => {
          const value = getMeasureValue(vitals, measure);
          return (
            value && (
              <ListRow
                key={id}
                title={formatWithUnit(value)}
                titleColor={value.isUnusual ? 'danger' : 'text'}
                subtitle={formatDateTime(startedAt)}
                trailing={
                  value.isUnusual && (
                    <Badge
                      label={t('patients.trend.unusual')}
                      tone="danger"
                      icon={TriangleAlert}
                    />
                  )
                }
                onPress={() => {
                  onClose();
                  onOpenRecord(id);
                }}
              />
            )
          );
        })}
      </View>
    </Sheet>
  );
}
