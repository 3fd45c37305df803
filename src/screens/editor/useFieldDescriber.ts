import { useTranslation } from 'react-i18next';
import type { ConflictField } from '../../domain/recordConflict';
import type { RecordContent } from '../../domain/recordContent';
import { getLanguage } from '../../i18n';
import { formatRange, formatTime, joinParts } from '../../i18n/formatters';
import { useBillingCodes } from '../../queries/billing';
import { formatEnd, formatReading, formatVitalLabel } from './describeContent';

interface FieldDescription {
  label: string;
  text: string;
}

/** Returns a function that puts one field of a record into the user's words. */
export function useFieldDescriber(): (
  content: RecordContent,
  field: ConflictField,
) => FieldDescription {
  const { t } = useTranslation();
  const { data: billingCodes } = useBillingCodes();

  function formatEntries({ billingEntries }: RecordContent): string {
    const names = billingEntries.map(({ code, quantity }) => {
      const billingCode = billingCodes?.find(item => item.code === code);
      const name = billingCode?.shortName[getLanguage()] ?? code;
      return quantity > 1 ? `${name} ×${quantity}` : name;
    });
    return joinParts(...names) || t('editor.conflict.none');
  }

  return (content, field) => {
    switch (field) {
      case 'body':
        return { label: t('editor.body.label'), text: content.body };
      case 'handoverNote':
        return {
          label: t('editor.handover.label'),
          text: content.handoverNote,
        };
      case 'times':
        return {
          label: t('editor.times.title'),
          text: formatRange(
            formatTime(content.startedAt),
            formatEnd(content.startedAt, content.endedAt),
          ),
        };
      case 'billingEntries':
        return {
          label: t('editor.sections.billing'),
          text: formatEntries(content),
        };
      default:
        return {
          label: formatVitalLabel(field),
          text: formatReading(field, content.vitals[field]),
        };
    }
  };
}
