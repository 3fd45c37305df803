import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient, Visit, VisitRecord } from '../../api/schema.generated';
import { ErrorAnchor } from '../../components/form/FormBody';
import { resolveEnd } from '../../domain/visitTimes';
import { useNow } from '../../hooks/useNow';
import { describeFieldError } from '../../i18n/errorMessages';
import { BillingSection } from '../billing/BillingSection';
import { useContentField } from './useContentField';

interface Props {
  visit: Visit;
  patient: Patient;
  record: VisitRecord | undefined;
}

export function BillingField(props: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { value, setValue, errorCode } = useContentField('billingEntries');
  const startedAt = useContentField('startedAt').value;
  const endedAt = useContentField('endedAt').value;
  const error =
    errorCode === 'required'
      ? t('editor.billingRequired')
      : errorCode && describeFieldError(errorCode);
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <BillingSection
        {...props}
        startedAt={startedAt}
        endedAt={resolveEnd(
          { startedAt, endedAt },
          props.visit.durationMin,
          now,
        )}
        entries={value}
        onChange={setValue}
        error={error}
      />
    </ErrorAnchor>
  );
}
