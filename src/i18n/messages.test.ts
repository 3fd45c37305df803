import { en } from './en';
import { ja } from './ja';

const JAPANESE_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;
const VARIABLE_PATTERN = /(?<=\{\{)\w+/g;

/** The name of an official form, and the name of a language in that language. */
const KEYS_WITH_JAPANESE = [
  'billing.recordExport.message',
  'settings.language.ja',
];

/** Callers pass both forms of these values, and each language prints one of them. */
const EQUIVALENT_VARIABLES: Record<string, string> = {
  monthName: 'month',
  eraDate: 'date',
};

function listMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

function getVariablesByKey(messages: object): Record<string, Set<string>> {
  return Object.fromEntries(
    listMessages(messages).map(([key, message]) => [
      key,
      new Set(
        message
          .match(VARIABLE_PATTERN)
          ?.map(name => EQUIVALENT_VARIABLES[name] ?? name),
      ),
    ]),
  );
}

test('English messages contain Japanese text only where it is intended', () => {
  const actual = listMessages(en)
    .filter(([, message]) => JAPANESE_PATTERN.test(message))
    .map(([key]) => key);

  expect(actual).toEqual(KEYS_WITH_JAPANESE);
});

test('each message has the same interpolation variables in both languages', () => {
  expect(getVariablesByKey(en)).toEqual(getVariablesByKey(ja));
});
