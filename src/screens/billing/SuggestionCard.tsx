import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRowContent } from '../../components/ListRow';
import type { BillingItem } from '../../domain/billing/feeTable';
import { subtractItems } from '../../domain/billing/suggestion';
import { i18n } from '../../i18n';
import { spacing } from '../../theme';
import { formatItemNames } from './billingText';

/** Lists what `suggestedItems` removes from and adds to `items`, one line each. */
export function describeChanges(
  items: readonly BillingItem[],
  suggestedItems: readonly BillingItem[],
): string {
  const changes = {
    removed: subtractItems(items, suggestedItems),
    added: subtractItems(suggestedItems, items),
  };
  return (['removed', 'added'] as const)
    .filter(kind => changes[kind].length > 0)
    .map(kind =>
      i18n.t(`billing.section.${kind}`, {
        names: formatItemNames(changes[kind]),
      }),
    )
    .join('\n');
}

interface Props {
  title: string;
  description: string;
  applyLabel: string;
  loading?: boolean;
  onApply(): void;
}

export function SuggestionCard({
  title,
  description,
  applyLabel,
  loading,
  onApply,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRowContent title={title} subtitle={description} />
      <Button
        compact
        variant="secondary"
        icon={Check}
        label={applyLabel}
        loading={loading}
        onPress={onApply}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  button: { maxWidth: '45%' },
});
