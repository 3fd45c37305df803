import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { formatDateTime, joinParts } from '../../../i18n/formatters';
import { useStaffName } from '../../../queries/staff';

interface Props {
  record: VisitRecord;
  onInsert(text: string): void;
}

/** Shows the last record's text, which is read before it is copied into today's. */
export function LastRecordButton({ record, onInsert }: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const [isOpen, setIsOpen] = useState(false);

  function insertText(): void {
    setIsOpen(false);
    onInsert(record.body);
  }

  return (
    <>
      <Button
        compact
        variant="link"
        icon={History}
        label={t('editor.body.lastRecord')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('editor.body.lastRecord')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('editor.body.insertLastRecord')}
              onPress={insertText}
            />
          }
        >
          <Typography variant="caption" color="textMuted">
            {joinParts(
              formatDateTime(record.startedAt),
              getStaffName(record.authorId),
            )}
          </Typography>
          <Typography selectable>{record.body}</Typography>
        </Sheet>
      )}
    </>
  );
}
