import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowsCard } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Overlay } from '../../components/Overlay';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import type { BillingContext } from '../../domain/billing/context';
import {
  INSURANCE_UNITS,
  type BillingItem,
} from '../../domain/billing/feeTable';
import { listEntrySections } from '../../domain/billing/selection';
import { priceItems } from '../../domain/billing/totals';
import { joinParts } from '../../i18n/formatters';
import { useProfile } from '../../queries/session';
import { GRID_MAX_FONT_SCALE } from '../../theme';
import { BillingItemRow } from './BillingItemRow';
import { BillingNotices } from './BillingNotices';
import { formatTotal } from './billingText';

interface Props {
  context: BillingContext;
  patientName: string;
  items: BillingItem[];
  /** Offers the manager's switch for items that fail a rule. */
  allowsOverride?: boolean;
  /** The footer's button. */
  action: ReactNode;
  onChange(items: BillingItem[]): void;
  onClose(): void;
  /** Sheets that open over this screen. */
  children?: ReactNode;
}

export function BillingEntry({
  context,
  patientName,
  items,
  allowsOverride = false,
  action,
  onChange,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { agency } = useProfile();
  const [overridesRules, setOverridesRules] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  // Items selected when the list opened or folded stay unfolded, so a tap never moves its row.
  const [pinnedItems, setPinnedItems] = useState(items);
  const sections = listEntrySections(
    context,
    isExpanded ? pinnedItems : [...pinnedItems, ...items],
  );

  function renderSection(name: keyof typeof sections): ReactNode {
    return (
      sections[name].length > 0 && (
        <Fragment key={name}>
          <SectionTitle title={t(`billing.entry.${name}`)} />
          <RowsCard>
            {sections[name].map(code => (
              <BillingItemRow
                key={code.code}
                context={context}
                code={code}
                items={items}
                overridesRules={overridesRules}
                onChange={onChange}
              />
            ))}
          </RowsCard>
        </Fragment>
      )
    );
  }

  function toggleExpansion(): void {
    setPinnedItems([...pinnedItems, ...items]);
    setIsExpanded(!isExpanded);
  }

  return (
    <Overlay label={t('billing.title')} onClose={onClose}>
      <Screen>
        <ScreenHeader
          title={t('billing.title')}
          subtitle={joinParts(
            patientName,
            t(`common.insuranceType.${context.insuranceType}`),
            t('billing.revision', { revision: agency.feeRevision }),
          )}
          onBack={onClose}
        />
        <ScreenBody>
          <BillingNotices context={context} />
          {(['basic', 'addition', 'noCharge'] as const).map(renderSection)}
          {allowsOverride && (
            <RowsCard>
              <CheckboxRow
                title={t('billing.entry.override')}
                subtitle={t('billing.entry.overrideHint')}
                checked={overridesRules}
                onChange={setOverridesRules}
              />
            </RowsCard>
          )}
          <Button
            variant="link"
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={t(
              isExpanded
                ? 'billing.entry.hideOther'
                : 'billing.entry.showOther',
            )}
            onPress={toggleExpansion}
          />
          {isExpanded &&
            (['other', 'inapplicable'] as const).map(renderSection)}
        </ScreenBody>
        <ScreenFooter>
          <ButtonRow weights={[4, 3]}>
            <View accessible role="status" aria-live="polite">
              <Typography
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {t('billing.totalOfItems', { itemCount: items.length })}
              </Typography>
              <Typography
                variant="display"
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {formatTotal(
                  priceItems(items),
                  INSURANCE_UNITS[context.insuranceType],
                )}
              </Typography>
            </View>
            {action}
          </ButtonRow>
        </ScreenFooter>
      </Screen>
      {children}
    </Overlay>
  );
}
