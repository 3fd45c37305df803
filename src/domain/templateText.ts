import type { TemplateItem } from '../api/schema.generated';
import { isBlank } from './text';

const JAPANESE_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;
const TRAILING_PUNCTUATION_PATTERN = /[\s：:。.]+$/;
const SENTENCE_END_PATTERN = /[。．！？!?]$/;

/**
 * Returns what selecting `item` writes to the body: its text, or its label when it has no text.
 * A choice follows a colon: 皮膚の状態：発赤。
 */
export function getItemText(item: TemplateItem, choice?: string): string {
  const text = (isBlank(item.text) ? item.label : item.text).trim();
  if (choice === undefined) {
    return text;
  }
  const subject = text.replace(TRAILING_PUNCTUATION_PATTERN, '');
  const answer = choice.trim().replace(TRAILING_PUNCTUATION_PATTERN, '');
  return JAPANESE_PATTERN.test(subject + answer)
    ? `${subject}：${answer}。`
    : `${subject}: ${answer}.`;
}

/** Lists every text that `item` can write, one per choice. */
export function listItemTexts(item: TemplateItem): string[] {
  return item.choices?.length
    ? item.choices.map(choice => getItemText(item, choice))
    : [getItemText(item)];
}

/** Adds `text` to `body` on a line of its own. */
export function appendText(body: string, text: string): string {
  if (isBlank(body)) {
    return text;
  }
  return body.endsWith('\n') ? body + text : `${body}\n${text}`;
}

/**
 * Returns the index of the last unedited `text` in `body`, or -1. It must start a line, and end
 * the line or a sentence: 発熱 is not found in 発熱なし.
 */
function findUneditedText(body: string, text: string): number {
  return SENTENCE_END_PATTERN.test(text)
    ? `\n${body}`.lastIndexOf(`\n${text}`)
    : `\n${body}\n`.lastIndexOf(`\n${text}\n`);
}

/** Removes `text` and its line break. Text that the user has edited stays. */
export function removeText(body: string, text: string): string {
  const index = findUneditedText(body, text);
  if (index === -1) {
    return body;
  }
  const before = body.slice(0, index);
  const after = body.slice(index + text.length);
  return after === ''
    ? before.replace(/\n$/, '')
    : before + after.replace(/^\n/, '');
}

/** Replaces `oldText` where it stands. When the user has edited it, it stays and `newText` is appended. */
export function replaceText(
  body: string,
  oldText: string,
  newText: string,
): string {
  const index = findUneditedText(body, oldText);
  return index === -1
    ? appendText(body, newText)
    : body.slice(0, index) + newText + body.slice(index + oldText.length);
}

/** Lists what the items of a template wrote to `body` and the user has not edited. */
export function findItemTexts(body: string, items: TemplateItem[]): string[] {
  return items
    .flatMap(listItemTexts)
    .filter(text => findUneditedText(body, text) !== -1);
}
