import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { RowsCard } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { Typography } from '../../components/Typography';
import { useStaffName } from '../../queries/staff';
import { colors, typeScale } from '../../theme';
import { formatVisitDateTimes } from './visitText';

const FIELDS = ['dateTime', 'staff', 'visitType', 'status'] as const;

interface Props {
  visit: Visit;
  /** Marks the values that differ from this visit's. */
  comparedVisit?: Visit;
}

export function VisitDetails({ visit, comparedVisit }: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();

  function formatFields(
    source: Visit,
  ): Record<(typeof FIELDS)[number], string> {
    return {
      dateTime: formatVisitDateTimes(source),
      staff: getStaffName(source.staffId),
      visitType: t(`common.visitType.${source.visitType}`),
      status: t(`common.visitStatus.${source.status}`),
    };
  }

  const values = formatFields(visit);
  const comparedValues = comparedVisit && formatFields(comparedVisit);
  return (
    <RowsCard>
      {FIELDS.map(field => (
        <InfoRow key={field} label={t(`schedule.form.${field}`)}>
          <Typography
            variant="label"
            style={
              comparedValues &&
              (comparedValues[field] === values[field]
                ? styles.equal
                : styles.different)
            }
          >
            {values[field]}
          </Typography>
        </InfoRow>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  equal: { fontWeight: typeScale.body.fontWeight },
  different: { alignSelf: 'flex-start', backgroundColor: colors.highlight },
});
