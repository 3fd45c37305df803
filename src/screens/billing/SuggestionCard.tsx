import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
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
      <View style={styles.text}>
        <Typography variant="label">{title}</Typography>
        <Typography variant="caption" color="textMuted">
          {description}
        </Typography>
      </View>
      <Button
        compact
        variant="secondary"
        icon={Check}
        label={applyLabel}
        loading={loading}
        onPress={onApply}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  // A button that would leave the text less than this share moves below it.
  text: { flexGrow: 1, flexBasis: '58%' },
});
