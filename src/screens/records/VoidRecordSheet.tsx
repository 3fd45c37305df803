import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import type { VisitRecord, VoidInput } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { toSubmissionErrors } from '../../components/form/submissionErrors';
import { useVoidRecord } from '../../queries/recordHistory';

interface Props {
  record: VisitRecord;
  onClose(): void;
}

export function VoidRecordSheet({ record, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: voidRecord } = useVoidRecord(record);
  return (
    <Form<VoidInput>
      onSubmit={({ reason }) =>
        voidRecord(reason.trim()).then(onClose, error =>
          toSubmissionErrors(error, ['reason']),
        )
      }
      render={({ form, submitting, submitError }) => (
        <ConfirmSheet
          destructive
          title={t('records.voiding.title')}
          message={t('records.voiding.message')}
          confirmLabel={t('records.voiding.confirm')}
          loading={submitting}
          onConfirm={form.submit}
          onCancel={onClose}
        >
          <FormTextField
            name="reason"
            label={t('records.voiding.reason')}
            placeholder={t('records.voiding.reasonExample')}
            limits={LIMITS.VoidInput.reason}
            required
          />
          {submitError && <Banner tone="danger" message={submitError} />}
        </ConfirmSheet>
      )}
    />
  );
}
