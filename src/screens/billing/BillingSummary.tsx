import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { PricedEntry } from '../../domain/billing/totals';
import { formatQuantity, formatTotal, getItemName } from './billingText';
import { useFeeTable } from './useFeeTable';

/** A record's entries and their total, read-only. */
export function BillingSummary({
  entries,
}: {
  entries: readonly PricedEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const { feeTable } = useFeeTable();
  return (
    <RowsCard>
      {entries.map(entry => {
        const code = feeTable?.codes.get(entry.code);
        return (
          <ListRow
            key={entry.code}
            title={formatQuantity(
              code ? getItemName(code) : entry.code,
              entry.quantity,
            )}
            trailing={
              <Typography variant="label">{formatTotal([entry])}</Typography>
            }
          />
        );
      })}
      {entries.length === 0 && (
        <ListRow title={t('billing.noItems')} titleColor="textMuted" />
      )}
      {entries.length > 1 && (
        <ListRow
          title={t('billing.total')}
          titleColor="textMuted"
          trailing={
            <Typography variant="heading">{formatTotal(entries)}</Typography>
          }
        />
      )}
    </RowsCard>
  );
}
