import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import { StatTiles } from '../../../components/StatTiles';
import { INSURANCE_UNITS } from '../../../domain/billing/feeTable';
import type { ReviewedRecord } from '../../../domain/billing/review';
import { sumEntries } from '../../../domain/billing/totals';
import { formatAmount } from '../../../i18n/formatters';

/** Sums the stored amounts, confirmed or not, as the CSV does. */
export function MonthTotals({
  records,
}: {
  records: ReviewedRecord[];
}): ReactElement {
  const { t } = useTranslation();
  const entries = records.flatMap(({ record }) => record.billingEntries);
  return (
    <StatTiles
      tiles={ENUM_VALUES.InsuranceType.map(insuranceType => {
        const unit = INSURANCE_UNITS[insuranceType];
        return {
          label: t(`common.insuranceType.${insuranceType}`),
          value: formatAmount(sumEntries(entries, unit), unit),
        };
      })}
    />
  );
}
