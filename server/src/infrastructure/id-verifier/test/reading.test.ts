import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kindByIssuer, kindByTitle } from '../card/kind';
import { RESIDENT_NUMBER } from '../card/patterns';
import { centuryDigitOf } from '../card/search';
import { extentOfPrint, placesBeyond } from '../card/secrets';
import { boxOfBar } from '../pixels/geometry';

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

test('a later rear digit is not taken for the century’s when that one is covered', () => {
  const centuryIn = (printed: string) => {
    const letters = [...printed]
      .map((text, along) => ({ text, along, confidence: 1 }))
      .filter(({ text }) => text !== '█');
    return centuryDigitOf({ letters, text: printed.replaceAll('█', '') });
  };
  assert.deepEqual(
    [
      '850412-1394597',
      '850412-1██████',
      '850412-█394597',
      '850412-███████',
    ].map(centuryIn),
    [1, 1, undefined, undefined],
  );
});

test('the lines of a form round the card are blacked out, and the card’s own are not', () => {
  const row = (y: number, x = 30) => ({
    x,
    y,
    angle: 0,
    length: 40,
    height: 5,
  });
  const own = {
    title: row(8),
    name: row(16),
    birth: row(23),
    issue: row(43),
    issuer: row(48.5),
  };
  const form = [row(-3), row(57), row(30, -30), row(30, 120)];
  const rows = [...Object.values(own), ...form];
  const places = placesBeyond(extentOfPrint('resident', own), rows);
  const isHidden = ({ left, top, right, bottom }) =>
    places.some(
      place =>
        place.left <= left &&
        place.top <= top &&
        place.right >= right &&
        place.bottom >= bottom,
    );
  assert.deepEqual(
    rows.filter(one => isHidden(boxOfBar(one))),
    form,
  );
});
