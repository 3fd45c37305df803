import { diffArrays, type ChangeObject } from 'diff';
import { appendText } from './templateText';

/** Bounds the comparison's quadratic cost. Beyond it, each text is marked as wholly different. */
const MAX_DIFFERING_SENTENCE_COUNT = 400;

/** A line break, or the text up to and including the end of a sentence. */
const SENTENCE_PATTERN = /\n|[^\n]+?(?:[。！？]|[.!?](?= )|$)/gm;

export interface TextSpan {
  text: string;
  /** Whether the other text lacks this span. */
  differs: boolean;
}

type Change = Pick<ChangeObject<string[]>, 'value' | 'added' | 'removed'>;

/** Compares by sentence: marking single characters would split a reading such as 37.8. */
function diffSentences(local: string, saved: string): Change[] {
  return (
    diffArrays(
      local.match(SENTENCE_PATTERN) ?? [],
      saved.match(SENTENCE_PATTERN) ?? [],
      { maxEditLength: MAX_DIFFERING_SENTENCE_COUNT },
    ) ?? [
      { value: [local], removed: true, added: false },
      { value: [saved], removed: false, added: true },
    ]
  );
}

function toSpan({ value, added, removed }: Change): TextSpan {
  return { text: value.join(''), differs: added || removed };
}

export function compareTexts(
  local: string,
  saved: string,
): { local: TextSpan[]; saved: TextSpan[] } {
  const changes = diffSentences(local, saved);
  return {
    local: changes.filter(change => !change.added).map(toSpan),
    saved: changes.filter(change => !change.removed).map(toSpan),
  };
}

/** Returns every sentence of both texts in order, shared ones once, as the start of a manual merge. */
export function mergeTexts(local: string, saved: string): string {
  return diffSentences(local, saved).reduce(
    (merged, change, index, changes) => {
      const text = change.value.join('');
      const isAlternative = change.added && changes[index - 1]?.removed;
      return isAlternative && !text.startsWith('\n')
        ? appendText(merged, text)
        : merged + text;
    },
    '',
  );
}
