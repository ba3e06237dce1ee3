import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

// The app is CommonJS to Node, whose `import` does not find these names.
const texts = createRequire(import.meta.url)('../../src/i18n/texts');

const pairsIn = (node: object, path: string[] = []) =>
  Array.isArray(node)
    ? [{ key: path.join('.'), ko: node[0], en: node[1] }]
    : Object.entries(node).flatMap(([name, child]) =>
        pairsIn(child, [...path, name]),
      );

const keysWhere = (holds: (ko: string, en: string) => boolean): string[] =>
  pairsIn(texts)
    .filter(({ ko, en }) => holds(ko, en))
    .map(({ key }) => key);

const HANGUL = /[가-힣]/;
const BLANK = /{{.+?}}/g;

test('every text is in Korean and in English', () => {
  assert.deepEqual(
    keysWhere((ko, en) => !ko || !en),
    [],
  );
  assert.deepEqual(
    keysWhere(ko => !HANGUL.test(ko) && /[a-z]/i.test(ko.replace(BLANK, ''))),
    ['account.languages.en'],
  );
  assert.deepEqual(
    keysWhere(
      (_, en) => HANGUL.test(en) && !/[a-z]/i.test(en.replace(BLANK, '')),
    ),
    ['account.languages.ko'],
  );
});

test('both languages fill the same blanks', () => {
  // An amount in words has a blank for each language.
  const blanksIn = (text: string) =>
    [...new Set(text.replace('{{english}}', '{{korean}}').match(BLANK))]
      .sort()
      .join();
  assert.deepEqual(
    keysWhere((ko, en) => blanksIn(ko) !== blanksIn(en)).filter(
      // An English singular needs no count.
      key => !key.endsWith('_one'),
    ),
    [],
  );
});
