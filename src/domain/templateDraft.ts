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
  /** The choices that the item had when the editor opened. */
  storedChoices: string[];
}

export type ItemDraftField = 'label' | 'text' | 'choices';

export type ItemDraftError =
  | { kind: 'required' }
  | { kind: 'tooLong' | 'tooManyChoices' | 'choiceTooLong'; limit: number };

/** Only the Japanese comma: the others occur inside a choice such as 1,000mL. */
const SEPARATOR_PATTERN = /[、､]/;

/** Splits at every line break and 、. A line that equals one of `storedChoices` stays whole. */
export function parseChoices(
  text: string,
  storedChoices: string[] = [],
): string[] {
  const choices = text
    .split('\n')
    .flatMap(line =>
      storedChoices.includes(line) ? line : line.split(SEPARATOR_PATTERN),
    )
    .filter(choice => !isBlank(choice))
    .map(choice => choice.trim());
  return [...new Set(choices)];
}

export function toItemDraft(item: TemplateItem, key: number): ItemDraft {
  const { label, text, choices = [] } = item;
  return {
    key,
    label,
    text,
    choices: choices.join('\n'),
    storedChoices: choices,
  };
}

export function toTemplateItem(draft: ItemDraft): TemplateItem {
  const label = draft.label.trim();
  const text = isBlank(draft.text) ? '' : draft.text.trim();
  const choices = parseChoices(draft.choices, draft.storedChoices);
  return choices.length > 0 ? { label, text, choices } : { label, text };
}

export function appendItemDraft(drafts: ItemDraft[]): ItemDraft[] {
  const key = Math.max(-1, ...drafts.map(draft => draft.key)) + 1;
  return [
    ...drafts,
    { key, label: '', text: '', choices: '', storedChoices: [] },
  ];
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
