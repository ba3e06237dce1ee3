import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kindByIssuer, kindByTitle } from '../card/kind';
import { RESIDENT_NUMBER } from '../card/patterns';

test('the resident number is not mistaken for a part of another', () => {
  const found = (text: string) => RESIDENT_NUMBER.exec(text)?.[0];
  assert.equal(found('880412-1000000'), '880412-1000000');
  assert.equal(found(':880412-'), '880412-');
  for (const other of [
    '11-19-880412-10',
    '19.880412-10',
    '1880412-',
    '880412',
    '02-555-0100',
  ]) {
    assert.equal(found(other), undefined, other);
  }
});

test('a document is known by a poorly read title, or else by its issuer', () => {
  assert.deepEqual(
    [
      '주민등록중',
      '자동차운전면혀증(0)',
      '외국인등록증',
      'RESIDENCECARD',
      '장애인등록증',
      '사원증',
    ].map(kindByTitle),
    ['resident', 'licence', 'other', 'other', 'other', undefined],
  );
  assert.deepEqual(
    ['서울특별시경찰청장', '경기도성남시장', '온결인테리어'].map(kindByIssuer),
    ['licence', 'resident', undefined],
  );
});
