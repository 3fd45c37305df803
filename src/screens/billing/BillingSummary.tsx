import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { PricedEntry } from '../../domain/billing/totals';
import { formatTotal } from './billingText';
import { useEntryFormatter } from './useEntryFormatter';

/** A record's entries and their total, read-only. */
export function BillingSummary({
  entries,
}: {
  entries: readonly PricedEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const formatEntry = useEntryFormatter();
  return (
    <RowsCard>
      {entries.map(entry => (
        <ListRow
          key={entry.code}
          title={formatEntry(entry)}
          trailing={
            <Typography variant="label">{formatTotal([entry])}</Typography>
          }
        />
      ))}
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
