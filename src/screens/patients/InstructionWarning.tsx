import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { getInstructionExpiry } from '../../domain/instruction';
import { useToday } from '../../hooks/useNow';
import { formatMonthDay } from '../../i18n/formatters';
import type { Tone } from '../../theme';

interface Props {
  patient: Pick<Patient, 'instructionEnd' | 'status'>;
}

function getStage(daysRemaining: number): 'Remaining' | 'LastDay' | 'Expired' {
  if (daysRemaining < 0) {
    return 'Expired';
  }
  return daysRemaining === 0 ? 'LastDay' : 'Remaining';
}

function useInstructionWarning(
  patient: Props['patient'],
  form: 'badge' | 'banner',
): { text: string; tone: Tone } | null {
  const { t } = useTranslation();
  const expiry = getInstructionExpiry(patient, useToday());
  if (!expiry) {
    return null;
  }
  const stage = getStage(expiry.daysRemaining);
  return {
    text: t(`patients.instruction.${form}${stage}`, {
      days: expiry.daysRemaining,
      date: formatMonthDay(expiry.end),
    }),
    tone: stage === 'Expired' ? 'danger' : 'warning',
  };
}

/** Renders nothing unless the instruction has expired or is about to. */
export function InstructionBadge({ patient }: Props): ReactElement | null {
  const warning = useInstructionWarning(patient, 'badge');
  return warning && <Badge label={warning.text} tone={warning.tone} />;
}

/** Renders nothing unless the instruction has expired or is about to. */
export function InstructionBanner({ patient }: Props): ReactElement | null {
  const warning = useInstructionWarning(patient, 'banner');
  return warning && <Banner message={warning.text} tone={warning.tone} />;
}
