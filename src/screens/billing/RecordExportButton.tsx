import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePeriod, Patient } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CalendarSheet } from '../../components/CalendarSheet';
import { ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import {
  getPresetPeriod,
  MAX_EXPORT_DAY_COUNT,
  PERIOD_PRESETS,
  validateExportPeriod,
} from '../../domain/exportPeriod';
import { useToday } from '../../hooks/useNow';
import { describeError } from '../../i18n/errorMessages';
import { formatFullDate } from '../../i18n/formatters';
import { useShareRecordsPdf } from '../../queries/exports';

interface Props {
  patient: Pick<Patient, 'id'>;
}

function RecordExportSheet({
  patient,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sharePdf = useShareRecordsPdf();
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth', today));
  const [editedBound, setEditedBound] = useState<keyof DatePeriod>();
  const periodError = validateExportPeriod(period);
  const selectedPreset = PERIOD_PRESETS.find(preset => {
    const { start, end } = getPresetPeriod(preset, today);
    return start === period.start && end === period.end;
  });

  function exportRecords(): void {
    sharePdf.mutate(
      { patientId: patient.id, from: period.start, to: period.end },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet
      title={t('billing.recordExport.open')}
      onClose={onClose}
      footer={
        <>
          {sharePdf.error && (
            <Banner tone="danger" message={describeError(sharePdf.error)} />
          )}
          <Button
            icon={Share}
            label={t('billing.recordExport.share')}
            disabled={periodError !== undefined}
            loading={sharePdf.isPending}
            onPress={exportRecords}
          />
        </>
      }
    >
      <Typography color="textMuted">
        {t('billing.recordExport.message')}
      </Typography>
      <ChipGroup
        label={t('billing.recordExport.period')}
        options={PERIOD_PRESETS.map(value => ({
          value,
          label: t(`billing.recordExport.${value}`),
        }))}
        value={selectedPreset}
        onChange={preset => setPeriod(getPresetPeriod(preset, today))}
      />
      <PickerField
        label={t('billing.recordExport.start')}
        value={formatFullDate(period.start)}
        onPress={() => setEditedBound('start')}
      />
      <PickerField
        label={t('billing.recordExport.end')}
        value={formatFullDate(period.end)}
        error={
          periodError &&
          t(`billing.recordExport.${periodError}`, {
            dayCount: MAX_EXPORT_DAY_COUNT,
          })
        }
        onPress={() => setEditedBound('end')}
      />
      {editedBound && (
        <CalendarSheet
          title={t(`billing.recordExport.${editedBound}`)}
          selectedDate={period[editedBound]}
          onSelect={date => setPeriod({ ...period, [editedBound]: date })}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </Sheet>
  );
}

/** A header button that shares the patient's records of a period as a PDF. */
export function RecordExportButton({ patient }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Printer}
        label={t('billing.recordExport.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordExportSheet patient={patient} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
