import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillingCode } from '../../api/schema.generated';
import { CheckboxRow } from '../../components/CheckboxRow';
import { FieldError } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import type { BillingContext } from '../../domain/billing/context';
import {
  evaluateItem,
  findConflictingItem,
} from '../../domain/billing/evaluator';
import type { BillingItem } from '../../domain/billing/feeTable';
import {
  createDefaultItem,
  getMaxQuantity,
  isPerSession,
} from '../../domain/billing/quantities';
import { changeQuantity, toggleItem } from '../../domain/billing/selection';
import { priceItems } from '../../domain/billing/totals';
import { sizes, spacing } from '../../theme';
import {
  describeAvailableItem,
  describeReason,
  formatQuantity,
  formatTotal,
  getItemName,
} from './billingText';

interface QuantityStepperProps {
  quantity: number;
  maxQuantity: number;
  onChange(quantity: number): void;
}

function QuantityStepper({
  quantity,
  maxQuantity,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('billing.entry.decrease')}
        disabled={quantity <= 1}
        onPress={() => onChange(quantity - 1)}
      />
      <Typography variant="heading">
        {t('billing.entry.quantity', { quantity })}
      </Typography>
      <IconButton
        icon={Plus}
        label={t('billing.entry.increase')}
        disabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

interface Props {
  context: BillingContext;
  code: BillingCode;
  items: BillingItem[];
  /** Disables only what the server would refuse. */
  overridesRules: boolean;
  onChange(items: BillingItem[]): void;
}

export function BillingItemRow({
  context,
  code,
  items,
  overridesRules,
  onChange,
}: Props): ReactElement {
  const selectedItem = items.find(item => item.code === code);
  const item = selectedItem ?? createDefaultItem(context, code, items);
  const reason = evaluateItem(context, item, items);
  const isBlocked = overridesRules
    ? findConflictingItem(code, items) !== undefined
    : reason !== undefined;
  const isDisabled = isBlocked && !selectedItem;
  const hasStepper =
    selectedItem !== undefined && code.maxQuantity > 1 && !isPerSession(code);
  const description = reason
    ? describeReason(reason)
    : describeAvailableItem(context, code);
  const hasError = selectedItem !== undefined && reason !== undefined;

  return (
    <View>
      <CheckboxRow
        title={formatQuantity(getItemName(code), item.quantity)}
        subtitle={hasError ? undefined : description}
        checked={selectedItem !== undefined}
        disabled={isDisabled}
        onChange={() => onChange(toggleItem(context, items, code))}
        trailing={
          <Typography
            variant="label"
            color={isDisabled ? 'textDisabled' : 'text'}
          >
            {formatTotal(priceItems([item]))}
          </Typography>
        }
      />
      {(hasError || hasStepper) && (
        <View style={styles.details}>
          {hasError && <FieldError message={description} />}
          {hasStepper && (
            <QuantityStepper
              quantity={item.quantity}
              maxQuantity={
                overridesRules
                  ? code.maxQuantity
                  : getMaxQuantity(context, code)
              }
              onChange={quantity =>
                onChange(changeQuantity(context, items, code, quantity))
              }
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: sizes.checkbox + spacing.md,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
