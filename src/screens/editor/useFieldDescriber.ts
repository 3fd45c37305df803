import { useTranslation } from 'react-i18next';
import type { ConflictField } from '../../domain/recordConflict';
import type { RecordContent } from '../../domain/recordContent';
import { formatDateTime, formatRange, joinParts } from '../../i18n/formatters';
import { useEntryFormatter } from '../billing/useEntryFormatter';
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
  const formatEntry = useEntryFormatter();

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
            formatDateTime(content.startedAt),
            formatEnd(content.startedAt, content.endedAt),
          ),
        };
      case 'billingEntries':
        return {
          label: t('editor.sections.billing'),
          text:
            joinParts(...content.billingEntries.map(formatEntry)) ||
            t('editor.conflict.none'),
        };
      default:
        return {
          label: formatVitalLabel(field),
          text: formatReading(field, content.vitals[field]),
        };
    }
  };
}
