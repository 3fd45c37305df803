import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { getTokyoDate } from '../../../domain/calendar';
import { isDateCoveredByInstruction } from '../../../domain/instruction';
import type { ProposedSlot } from '../../../domain/schedule/clashes';
import { formatMonthDay, joinParts } from '../../../i18n/formatters';
import { usePatient } from '../../../queries/patients';
import { useClashCheck } from '../useClashCheck';
import { describeClash } from '../visitText';

interface Props {
  patientId: string;
  /** At least one. */
  slots: ProposedSlot[];
}

function useWarningMessages({ patientId, slots }: Props): string[] {
  const { t } = useTranslation();
  const { data: patient } = usePatient(patientId);
  const { clashes, isIncomplete } = useClashCheck(slots);
  const messages = clashes.map(clash =>
    slots.length === 1
      ? describeClash(clash)
      : t('schedule.warnings.dated', {
          date: formatMonthDay(getTokyoDate(clash.slot.start)),
          message: describeClash(clash),
        }),
  );
  if (isIncomplete) {
    messages.push(t('schedule.warnings.unchecked'));
  }
  if (patient && patient.status !== 'active') {
    messages.push(t(`schedule.warnings.${patient.status}`));
  }
  const uncoveredDates = slots
    .map(slot => getTokyoDate(slot.start))
    .filter(date => patient && !isDateCoveredByInstruction(patient, date));
  if (uncoveredDates.length > 0) {
    const dates = joinParts(...uncoveredDates.map(formatMonthDay));
    messages.push(t('schedule.warnings.outsideInstruction', { dates }));
  }
  return messages;
}

/** The first reason to think again before saving, which opens all of them. None of them blocks saving. */
export function VisitWarnings(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const messages = useWarningMessages(props);
  const [firstMessage] = messages;
  const closeList = (): void => setIsListOpen(false);
  if (!firstMessage) {
    return null;
  }
  if (messages.length === 1) {
    return <Banner message={firstMessage} />;
  }
  return (
    <>
      <Banner
        message={t('schedule.warnings.more', {
          message: firstMessage,
          value: messages.length - 1,
        })}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet
          title={t('schedule.warnings.title')}
          onClose={closeList}
          footer={
            <Button
              label={t('common.back')}
              variant="secondary"
              onPress={closeList}
            />
          }
        >
          {messages.map((message, index) => (
            <Banner key={index} message={message} />
          ))}
        </Sheet>
      )}
    </>
  );
}
