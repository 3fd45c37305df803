import { toEpochMs } from './calendar';
import type { RecordContent } from './recordContent';
import { mergeTexts } from './textDiff';
import { VITAL_NAMES } from './vitals';

export const CONFLICT_SIDES = ['local', 'saved'] as const;

export type ConflictSide = (typeof CONFLICT_SIDES)[number];

/** What the user chooses between. Start and end go together, since a mixed pair could be invalid. */
const CONFLICT_FIELDS = [
  'body',
  'handoverNote',
  'times',
  ...VITAL_NAMES,
  'billingEntries',
] as const;

export type ConflictField = (typeof CONFLICT_FIELDS)[number];

export type ConflictChoices = Partial<Record<ConflictField, ConflictSide>>;

export type ConflictVersions = Record<ConflictSide, RecordContent>;

export function isTextField(field: ConflictField): boolean {
  return field === 'body' || field === 'handoverNote';
}

function getComparableValue(
  content: RecordContent,
  field: ConflictField,
): string | number | null {
  switch (field) {
    case 'body':
    case 'handoverNote':
      return content[field];
    case 'times':
      return [content.startedAt, content.endedAt]
        .map(instant => instant && toEpochMs(instant))
        .join();
    case 'billingEntries':
      return content.billingEntries
        .map(({ code, quantity }) => `${code}*${quantity}`)
        .sort()
        .join();
    default:
      return content.vitals[field] ?? null;
  }
}

export function listFilledFields(content: RecordContent): ConflictField[] {
  return CONFLICT_FIELDS.filter(field => getComparableValue(content, field));
}

export function listDifferingFields({
  local,
  saved,
}: ConflictVersions): ConflictField[] {
  return CONFLICT_FIELDS.filter(
    field =>
      getComparableValue(local, field) !== getComparableValue(saved, field),
  );
}

/** Preselects this device's values, except where only the saved version has one. */
export function getDefaultChoices(versions: ConflictVersions): ConflictChoices {
  return Object.fromEntries(
    listDifferingFields(versions).map(field => [
      field,
      getComparableValue(versions.local, field) ? 'local' : 'saved',
    ]),
  );
}

export function applyChoices(
  versions: ConflictVersions,
  choices: ConflictChoices,
): RecordContent {
  const getSource = (field: ConflictField): RecordContent =>
    versions[choices[field] ?? 'local'];
  return {
    startedAt: getSource('times').startedAt,
    endedAt: getSource('times').endedAt,
    vitals: Object.fromEntries(
      VITAL_NAMES.map(name => [name, getSource(name).vitals[name] ?? null]),
    ),
    body: getSource('body').body,
    handoverNote: getSource('handoverNote').handoverNote,
    templateIds: getSource('body').templateIds,
    billingEntries: getSource('billingEntries').billingEntries,
  };
}

/** Applies `choices` to the values, and keeps both sides of each text for the user to edit. */
export function mergeVersions(
  versions: ConflictVersions,
  choices: ConflictChoices,
): RecordContent {
  const { local, saved } = versions;
  return {
    ...applyChoices(versions, choices),
    body: mergeTexts(local.body, saved.body),
    handoverNote: mergeTexts(local.handoverNote, saved.handoverNote),
    templateIds: [...new Set([...local.templateIds, ...saved.templateIds])],
  };
}
