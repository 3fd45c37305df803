/** A template's items as they are typed in the template editor. */
import { LIMITS } from '../api/constraints.generated';
import type { TemplateItem } from '../api/schema.generated';
import { countCharacters, isBlank } from './text';

export interface ItemDraft {
  /** Identifies the item while it is moved. */
  key: number;
  label: string;
  text: string;
  choices: string;
}

export type ItemDraftField = 'label' | 'text' | 'choices';

export type ItemDraftError =
  | { kind: 'required' }
  | { kind: 'tooLong' | 'tooManyChoices' | 'choiceTooLong'; limit: number };

const COMMA_PATTERN = /[、､，,]/;

/** Splits at line breaks, or at commas when there is no line break, so that a choice can hold a comma. */
export function parseChoices(text: string): string[] {
  const choices = text
    .split(text.includes('\n') ? '\n' : COMMA_PATTERN)
    .filter(choice => !isBlank(choice))
    .map(choice => choice.trim());
  return [...new Set(choices)];
}

function formatChoices(choices: string[]): string {
  // The final line break keeps a single choice that holds a comma whole.
  return choices.some(choice => COMMA_PATTERN.test(choice))
    ? `${choices.join('\n')}\n`
    : choices.join('\n');
}

export function toItemDraft(item: TemplateItem, key: number): ItemDraft {
  const { label, text, choices = [] } = item;
  return { key, label, text, choices: formatChoices(choices) };
}

export function toTemplateItem(draft: ItemDraft): TemplateItem {
  const label = draft.label.trim();
  const text = isBlank(draft.text) ? '' : draft.text.trim();
  const choices = parseChoices(draft.choices);
  return choices.length > 0 ? { label, text, choices } : { label, text };
}

export function appendItemDraft(drafts: ItemDraft[]): ItemDraft[] {
  const key = Math.max(-1, ...drafts.map(draft => draft.key)) + 1;
  return [...drafts, { key, label: '', text: '', choices: '' }];
}

/** Returns `drafts` with the item at `index` moved by `offset` positions. */
export function moveItemDraft(
  drafts: ItemDraft[],
  index: number,
  offset: -1 | 1,
): ItemDraft[] {
  const reordered = [...drafts];
  reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
  return reordered;
}

/** An item that was added and left empty is neither saved nor invalid. */
export function isEmptyItemDraft({ label, text, choices }: ItemDraft): boolean {
  return isBlank(label + text + choices);
}

function validateLength(
  text: string,
  limit: number,
): ItemDraftError | undefined {
  return countCharacters(text) > limit ? { kind: 'tooLong', limit } : undefined;
}

function validateChoices(choices: string[]): ItemDraftError | undefined {
  const { maxItems, items } = LIMITS.TemplateItem.choices;
  if (choices.length > maxItems) {
    return { kind: 'tooManyChoices', limit: maxItems };
  }
  return choices.some(choice => countCharacters(choice) > items.maxLength)
    ? { kind: 'choiceTooLong', limit: items.maxLength }
    : undefined;
}

export function validateItemDraft(
  draft: ItemDraft,
): Partial<Record<ItemDraftField, ItemDraftError>> {
  if (isEmptyItemDraft(draft)) {
    return {};
  }
  const { label, text, choices = [] } = toTemplateItem(draft);
  return {
    label: isBlank(label)
      ? { kind: 'required' }
      : validateLength(label, LIMITS.TemplateItem.label.maxLength),
    text: validateLength(text, LIMITS.TemplateItem.text.maxLength),
    choices: validateChoices(choices),
  };
}

export function isValidItemDraft(draft: ItemDraft): boolean {
  return !Object.values(validateItemDraft(draft)).some(Boolean);
}
