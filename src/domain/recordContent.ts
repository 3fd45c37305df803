import { LIMITS } from '../api/constraints.generated';
import type {
  BillingEntryInput,
  FieldErrorCode,
  VisitRecord,
  Vitals,
} from '../api/schema.generated';
import { toEpochMs, toIsoString } from './calendar';
import { countCharacters, isBlank } from './text';
import type { ActualTimes } from './visitTimes';
import { validateVitals, VITAL_NAMES, type VitalErrors } from './vitals';

/** What the editor changes in a record. */
export interface RecordContent extends ActualTimes {
  vitals: Vitals;
  body: string;
  handoverNote: string;
  templateIds: string[];
  billingEntries: BillingEntryInput[];
}

export type ContentErrors = {
  [Name in Exclude<keyof RecordContent, 'vitals'>]?: FieldErrorCode;
} & { vitals?: VitalErrors };

/** Sets each omitted vital to null. */
function completeVitals(vitals: Vitals): Vitals {
  return Object.fromEntries(
    VITAL_NAMES.map(name => [name, vitals[name] ?? null]),
  );
}

export function createEmptyContent(times: ActualTimes): RecordContent {
  return {
    ...times,
    vitals: completeVitals({}),
    body: '',
    handoverNote: '',
    templateIds: [],
    billingEntries: [],
  };
}

export function getRecordContent(record: VisitRecord): RecordContent {
  return {
    startedAt: toIsoString(record.startedAt),
    endedAt: record.endedAt && toIsoString(record.endedAt),
    vitals: completeVitals(record.vitals),
    body: record.body,
    handoverNote: record.handoverNote,
    templateIds: record.templateIds,
    billingEntries: record.billingEntries.map(({ code, quantity }) => ({
      code,
      quantity,
    })),
  };
}

/** Returns the errors that the server refuses even in a draft. */
export function validateDraft(content: RecordContent): ContentErrors {
  const errors: ContentErrors = {};
  const vitalErrors = validateVitals(content.vitals);
  if (Object.keys(vitalErrors).length > 0) {
    errors.vitals = vitalErrors;
  }
  const { startedAt, endedAt } = content;
  if (endedAt !== null && toEpochMs(endedAt) <= toEpochMs(startedAt)) {
    errors.endedAt = 'end_before_start';
  }
  for (const name of ['body', 'handoverNote'] as const) {
    const { maxLength } = LIMITS.RecordInput[name];
    // `length` is an upper bound of the character count, and costs nothing on each keystroke.
    if (
      content[name].length > maxLength &&
      countCharacters(content[name]) > maxLength
    ) {
      errors[name] = 'too_long';
    }
  }
  return errors;
}

export function validateSubmission(
  content: RecordContent,
  isVisitCancelled: boolean,
): ContentErrors {
  const errors = validateDraft(content);
  if (isBlank(content.body) && content.templateIds.length === 0) {
    errors.body = 'required';
  }
  if (content.billingEntries.length === 0 && !isVisitCancelled) {
    errors.billingEntries = 'required';
  }
  return errors;
}
