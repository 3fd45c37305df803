import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { showErrorToast } from '../../../components/toast';
import { Typography } from '../../../components/Typography';
import { showSaveToast, type SaveEdit } from '../useVisitEdit';
import { DurationAndTypeFields } from './VisitFields';
import {
  toFormValues,
  toVisitFields,
  type VisitFormValues,
} from './visitFormValues';

interface Props {
  /** A recorded visit. The write carries that status, which marks it as a correction for the server. */
  visit: Visit;
  saveEdit: SaveEdit;
  onClose(): void;
}

/** Lets an admin correct the duration and type of a recorded visit. */
export function VisitCorrectionSheet({
  visit,
  saveEdit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();

  function saveCorrection(values: VisitFormValues): void {
    // Closed first, since a conflict opens its own sheet and iOS presents one modal at a time.
    onClose();
    saveEdit({
      original: visit,
      edited: { ...visit, ...toVisitFields(values) },
    }).then(
      result => showSaveToast(result, t('schedule.correction.done')),
      showErrorToast,
    );
  }

  return (
    <Form<VisitFormValues>
      initialValues={toFormValues(visit)}
      subscription={{}}
      onSubmit={saveCorrection}
      render={({ form }) => (
        <Sheet
          title={t('schedule.correction.action')}
          onClose={onClose}
          footer={<Button label={t('common.save')} onPress={form.submit} />}
        >
          <Typography color="textMuted">
            {t('schedule.correction.message')}
          </Typography>
          <DurationAndTypeFields />
        </Sheet>
      )}
    />
  );
}
