import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingFacts } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { joinParts } from '../../../i18n/formatters';

export function BillingFactsCard({
  facts,
}: {
  facts: BillingFacts;
}): ReactElement {
  const { t } = useTranslation();
  const { profession, insuranceType, careLevel, patientFlags, agencyFlags } =
    facts;
  return (
    <RowsCard>
      <InfoRow label={t('billing.facts.profession')}>
        {t(`common.profession.${profession}`)}
      </InfoRow>
      <InfoRow label={t('billing.facts.insuranceType')}>
        {joinParts(
          t(`common.insuranceType.${insuranceType}`),
          careLevel && t(`common.careLevel.${careLevel}`),
        )}
      </InfoRow>
      <InfoRow label={t('billing.facts.patientFlags')}>
        {patientFlags.map(flag => t(`common.patientFlag.${flag}`)).join('\n') ||
          t('billing.facts.none')}
      </InfoRow>
      <InfoRow label={t('billing.facts.agencyFlags')}>
        {agencyFlags.map(flag => t(`common.agencyFlag.${flag}`)).join('\n') ||
          t('billing.facts.none')}
      </InfoRow>
    </RowsCard>
  );
}
